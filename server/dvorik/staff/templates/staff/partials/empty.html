{% load staff %}

<div class="empty">
  <span class="icon-tile {{ color|default:'neutral' }}">{% render_icon icon %}</span>
  <p class="font-semibold text-important">{{ heading }}</p>
  {% if text %}<p class="text-subtle">{{ text }}</p>{% endif %}
</div>
