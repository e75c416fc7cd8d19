{% load i18n staff %}

<dl class="facts">
  <div><dt>{% translate "Start" %}</dt><dd>{{ booking.start|format_time:booking.time_zone }}</dd></div>
  <div><dt>{% translate "End" %}</dt><dd>{{ booking.end|format_time:booking.time_zone }}</dd></div>
  <div><dt>{% translate "Time zone" %}</dt><dd>{{ booking.time_zone }}</dd></div>
  <div><dt>{% translate "Total" %}</dt><dd>{{ booking.total|format_money }}</dd></div>
  <div><dt>{% translate "Plate" %}</dt><dd>{{ booking.plate|default:"—" }}</dd></div>
  {% if booking.closed_by %}
    <div><dt>{% translate "Closed by" %}</dt><dd>{{ booking.closed_by|get_label:"booking_actor" }}</dd></div>
  {% endif %}
  <div class="wide">
    <dt>{% translate "Space" %}</dt>
    <dd><a class="link" href="{% url 'staff:space' booking.space_id %}">{{ booking.space.title|default:"—" }}</a> · {{ booking.address }}</dd>
  </div>
  {% if booking.note %}
    <div class="wide"><dt>{% translate "Driver's note" %}</dt><dd class="user-text">{{ booking.note }}</dd></div>
  {% endif %}
  {% if booking.rules %}
    <div class="wide"><dt>{% translate "Rules" %}</dt><dd class="user-text">{{ booking.rules }}</dd></div>
  {% endif %}
  {% if booking.cancel_reason or booking.decline_reason %}
    <div class="wide"><dt>{% translate "Reason" %}</dt><dd class="user-text">{% firstof booking.cancel_reason booking.decline_reason %}</dd></div>
  {% endif %}
</dl>
