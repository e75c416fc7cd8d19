{% load i18n staff %}

<table class="data-table">
  <thead>
    <tr><th>{% translate "User" %}</th><th>{% translate "Joined" %}</th><th>{% translate "Status" %}</th></tr>
  </thead>
  <tbody>
    {% for account in users %}
      <tr>
        <td>
          <a class="row-link" href="{% url 'staff:user' account.id %}">{{ account|get_display_name }}</a>
          {% if account.phone %}<p class="text-subtle">{{ account.phone|format_phone }}</p>{% endif %}
        </td>
        <td class="whitespace-nowrap">{{ account.created_at|format_time }}</td>
        <td>{{ account.status|render_chip:"user_status" }}</td>
      </tr>
    {% endfor %}
  </tbody>
</table>
