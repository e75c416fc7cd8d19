{% load i18n staff %}

<table class="data-table">
  <thead>
    <tr>
      <th>{% translate "Booking" %}</th><th>{% translate "Driver" %}</th>
      <th>{% translate "Total" %}</th><th>{% translate "Status" %}</th>
    </tr>
  </thead>
  <tbody>
    {% for booking in bookings %}
      <tr>
        <td>
          <a class="row-link" href="{% url 'staff:booking' booking.id %}">{{ booking.start|format_time:booking.time_zone }}</a>
          <p class="text-subtle">{{ booking.address }}</p>
        </td>
        <td class="full-line">{{ booking.driver|get_display_name }}<p class="row-note whitespace-nowrap">{{ booking.plate }}</p></td>
        <td class="whitespace-nowrap">{{ booking.total|format_money }}</td>
        <td>{{ booking.effective_status|render_chip:"booking_status" }}</td>
      </tr>
    {% endfor %}
  </tbody>
</table>
