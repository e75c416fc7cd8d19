{% load staff %}

{% for message in rows %}
  {% include "staff/partials/bubble.html" with sender_name=message.sender|get_display_name is_outgoing=message.is_from_staff %}
{% endfor %}
