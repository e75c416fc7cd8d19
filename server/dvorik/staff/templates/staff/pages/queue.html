{% extends "staff/base.html" %}
{% load i18n staff %}

{% block content_title %}{{ current_queue.title }}{% endblock %}
{% block content_subtitle %}{{ current_queue.description }}{% endblock %}

{% block content %}
  {# The list refreshes itself. It pauses while it has the focus, which a swap would remove. #}
  <div hx-get="{{ request.get_full_path }}" hx-select="#queue"
       hx-trigger="every 10s [!document.hidden && !this.matches(':focus-within')]">
    <div id="queue" class="card table-card">
      {% if rows %}
        <table class="data-table">
          <thead>
            <tr><th>{% translate "Subject" %}</th><th>{% translate "User" %}</th><th>{% translate "Waiting" %}</th></tr>
          </thead>
          <tbody>
            {% for row in rows %}
              <tr>
                <td>
                  <a class="row-link" href="{{ row.url }}">{{ row.title }}</a>
                  {% if row.label %}<span class="chip {{ row.label.color }} ml-2">{{ row.label.text }}</span>{% endif %}
                  <p class="text-subtle">{{ row.detail|truncatechars:120 }}</p>
                </td>
                <td>{{ row.user|get_display_name }}</td>
                <td class="whitespace-nowrap">
                  {{ row.waiting_since|format_age }}
                  <p class="row-note">{{ row.waiting_since|format_time }}</p>
                </td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
      {% else %}
        {% include "staff/partials/empty.html" with icon="check_circle" color="success" heading=_("All clear") text=_("New items appear here by themselves.") %}
      {% endif %}
      {% include "staff/partials/pagination.html" %}
    </div>
  </div>
{% endblock %}
