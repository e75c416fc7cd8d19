{% extends "staff/base.html" %}
{% load i18n staff %}

{% block content_title %}{{ current_queue.title }}{% endblock %}
{% block content_subtitle %}
  {% if is_finished_tab %}{% translate "These need nothing more from you." %}{% else %}{{ current_queue.description }}{% endif %}
{% endblock %}

{% block content %}
  {# The list refreshes itself. It pauses while it has the focus, which a swap would remove. #}
  <div hx-get="{{ request.get_full_path }}" hx-select="#queue" hx-select-oob="#{{ current_queue.slug }}-size"
       hx-trigger="every 5s [!document.hidden && !this.matches(':focus-within')]">
    <div id="queue" class="card table-card">
      {% if has_tabs %}
        <nav class="tabs" aria-label="{{ current_queue.title }}">
          <a href="{{ current_queue.get_url }}" {% if not is_finished_tab %}aria-current="page"{% endif %}>{% translate "Waiting for you" %}</a>
          <a href="?tab=finished" {% if is_finished_tab %}aria-current="page"{% endif %}>{% translate "Done" %}</a>
        </nav>
      {% endif %}
      {% if rows %}
        <table class="data-table">
          <thead>
            <tr>
              <th>{% translate "Subject" %}</th><th>{% translate "User" %}</th>
              <th>{% if is_finished_tab %}{% translate "Time" %}{% else %}{% translate "Waiting" %}{% endif %}</th>
            </tr>
          </thead>
          <tbody>
            {% for row in rows %}
              <tr>
                <td>
                  <a id="{{ row.element_id }}" class="row-link" href="{{ row.url }}">{{ row.title }}</a>
                  {% for text, color in row.labels %}<span class="chip {{ color }}">{{ text }}</span>{% endfor %}
                  <p class="text-subtle">{{ row.detail|truncatechars:120 }}</p>
                </td>
                <td>{{ row.user|get_display_name }}</td>
                <td class="whitespace-nowrap">
                  {{ row.waiting_since|format_age }}
                  <p class="row-note waiting-time">{{ row.waiting_since|format_time }}</p>
                </td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
      {% elif is_finished_tab %}
        {% include "staff/partials/empty.html" with icon="inbox" heading=_("None yet") %}
      {% else %}
        {% include "staff/partials/empty.html" with icon="check_circle" color="success" heading=_("All clear") text=_("New items appear here by themselves.") has_dashboard_link=True %}
      {% endif %}
      {% include "staff/partials/pagination.html" %}
    </div>
  </div>
{% endblock %}
