{% load staff %}

{% if url %}
  <a class="icon-button" href="{{ url }}" title="{{ label }}" data-shortcut="{{ shortcut }}">{% render_icon icon %}</a>
{% else %}
  <button class="icon-button" title="{{ label }}" disabled>{% render_icon icon %}</button>
{% endif %}
