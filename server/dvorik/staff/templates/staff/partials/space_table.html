{% load i18n staff %}

<table class="data-table">
  <thead>
    <tr><th>{% translate "Space" %}</th><th>{% translate "Per hour" %}</th><th>{% translate "Status" %}</th></tr>
  </thead>
  <tbody>
    {% for space in spaces %}
      <tr>
        <td>
          <a class="row-link" href="{% url 'staff:space' space.id %}">{{ space.title|default:"—" }}</a>
          <p class="text-subtle">{{ space.address }}</p>
        </td>
        <td>{{ space.price_per_hour|format_money }}</td>
        <td>{{ space.status|render_chip:"space_status" }}</td>
      </tr>
    {% endfor %}
  </tbody>
</table>
