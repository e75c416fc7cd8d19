{% load i18n l10n %}

{% if rows.0.sequence > 1 %}
  <button class="link py-2" hx-get="{% url 'staff:earlier_messages' thread.id %}?sequence={{ rows.0.sequence|unlocalize }}" hx-swap="outerHTML">
    {% translate "Show earlier messages" %}
  </button>
{% endif %}
{% include "staff/partials/bubbles.html" %}
