{% extends "staff/review_item_base.html" %}
{% load i18n %}

{% block comparison %}
  <div class="card table-card">
    {% include "staff/partials/comparison.html" with old_heading=_("Last approved") new_heading=_("Live now") %}
  </div>

  <section class="card stack">
    <h2>{% translate "Photos" %}</h2>
    <div class="side-by-side">
      <div>
        <h3>{% translate "Last approved" %}</h3>
        {% include "staff/partials/photos.html" with photos=old_photos other_photos=photos difference_label=_("Removed") difference_color="error" %}
      </div>
      <div>
        <h3>{% translate "Live now" %}</h3>
        {% include "staff/partials/photos.html" with other_photos=old_photos difference_label=_("Added") difference_color="success" %}
      </div>
    </div>
  </section>
{% endblock %}

{% block decision %}
  {% include "staff/partials/decision.html" with approval="approve_content_change" rejection="reject_content_change" rejection_form=forms.reject_content_change %}
{% endblock %}
