{% load staff %}

{% for message in messages %}
  {% if message.level_tag == "error" %}
    <p class="notice error" role="alert">{% render_icon "error" %} <span>{{ message }}</span></p>
  {% else %}
    <p class="notice success" role="status">{% render_icon "check_circle" %} <span>{{ message }}</span></p>
  {% endif %}
{% endfor %}
