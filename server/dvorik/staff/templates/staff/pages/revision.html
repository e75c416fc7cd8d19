{% extends "staff/review_item_base.html" %}
{% load i18n %}

{% block comparison %}
  {% include "staff/partials/duplicate_notices.html" %}
  <div class="card table-card">
    {% include "staff/partials/comparison.html" with old_heading=_("Live now") new_heading=_("Proposed") %}
  </div>

  <section class="card stack">
    <h2>{% translate "Location" %}</h2>
    {% if is_moved %}
      <div class="side-by-side">
        <div><h3>{% translate "Live now" %}</h3>{% include "staff/partials/map.html" with location=space %}</div>
        <div><h3>{% translate "Proposed" %}</h3>{% include "staff/partials/map.html" with location=item %}</div>
      </div>
    {% else %}
      {% include "staff/partials/map.html" with location=space %}
    {% endif %}
  </section>

  <section class="card stack">
    <h2>{% translate "Documents" %}</h2>
    {% for upload in removed_uploads %}
      <p>
        <a class="link" href="{% url 'staff:document' upload.id %}" target="_blank">{{ upload.name }}</a>
        <span class="chip error ml-2">{% translate "Removed" %}</span>
      </p>
    {% endfor %}
    {% include "staff/partials/documents.html" %}
  </section>

  <section class="card stack">
    <h2>{% translate "Photos" %}</h2>
    {% include "staff/partials/photos.html" %}
  </section>
{% endblock %}

{% block decision %}
  {% include "staff/partials/decision.html" with approval="approve_revision" rejection="reject_revision" rejection_form=forms.reject_revision %}
{% endblock %}
