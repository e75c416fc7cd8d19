{% load i18n staff %}

<div class="empty">
  <span class="icon-tile {{ color|default:'neutral' }}">{% render_icon icon %}</span>
  <p class="font-semibold text-important">{{ heading }}</p>
  {% if text %}<p class="text-subtle">{{ text }}</p>{% endif %}
  {% if has_dashboard_link %}<a class="link py-3" href="{% url 'staff:index' %}">{% translate "See what else is waiting" %}</a>{% endif %}
  {% if return_url %}<a class="link py-3" href="{{ return_url }}">{% translate "Back to the page" %}</a>{% endif %}
</div>
