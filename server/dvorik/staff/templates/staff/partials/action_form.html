{# Parameters: `action`, `label`, `variant`, and optionally `form`, `key`, `hidden_name` and `hidden_value`. #}
{% load l10n unfold %}

<form id="{{ action }}" class="form" method="post" {% if key %}data-shortcut="Key{{ key }}"{% endif %}>
  {% csrf_token %}
  <input type="hidden" name="action" value="{{ action }}">
  {% if hidden_name %}<input type="hidden" name="{{ hidden_name }}" value="{{ hidden_value|unlocalize }}">{% endif %}
  {% include "staff/partials/fields.html" %}
  {% component "unfold/components/button.html" with submit=1 size="md" variant="default" class=variant %}
    {{ label }} {% if key %}<kbd aria-hidden="true">{{ key }}</kbd>{% endif %}
  {% endcomponent %}
</form>
