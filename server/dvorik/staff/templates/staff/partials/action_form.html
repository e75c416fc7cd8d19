{# Parameters: `action`, `form`, `label` and `variant` of the button, and an optional hidden value. #}
{% load l10n unfold %}

<form class="form" method="post">
  {% csrf_token %}
  <input type="hidden" name="action" value="{{ action }}">
  {% if hidden_name %}<input type="hidden" name="{{ hidden_name }}" value="{{ hidden_value|unlocalize }}">{% endif %}
  {% include "staff/partials/fields.html" %}
  {% component "unfold/components/button.html" with submit=1 size="md" variant="default" class=variant %}{{ label }}{% endcomponent %}
</form>
