{# Parameters: the action name and form of the approval and of the rejection. #}
{% load i18n staff %}

<section class="card stack">
  <h2>{% translate "Decision" %}</h2>
  {% if space.owner == user %}
    {% include "staff/partials/involvement_notice.html" %}
  {% else %}
    {% include "staff/partials/action_form.html" with action=approval form=None label=_("Approve") key="A" variant="gradient-button" %}
    <hr>
    {% include "staff/partials/action_form.html" with action=rejection form=rejection_form label=_("Reject") key="R" variant="danger-button" %}
    {% include "staff/partials/language_hint.html" %}
  {% endif %}
</section>
