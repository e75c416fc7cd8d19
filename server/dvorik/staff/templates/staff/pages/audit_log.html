{% extends "staff/base.html" %}
{% load i18n staff unfold %}

{% block content_title %}{% translate "Audit log" %}{% endblock %}
{% block content_subtitle %}{% translate "Every staff action and document download, newest first." %}{% endblock %}

{% block content %}
  <div class="card table-card">
    <form class="filters">
      {% include "staff/partials/fields.html" %}
      {{ form.affected_user_id }}
      {% component "unfold/components/button.html" with submit=1 size="md" variant="default" %}{% translate "Apply" %}{% endcomponent %}
      {% if form.has_changed %}<a class="link py-2" href="{% url 'staff:audit_log' %}">{% translate "Reset filters" %}</a>{% endif %}
    </form>
    {% if page.items %}
      <table class="data-table">
        <thead>
          <tr>
            <th>{% translate "Time" %}</th><th>{% translate "Moderator" %}</th><th>{% translate "Action" %}</th>
            <th>{% translate "Subject" %}</th><th>{% translate "User" %}</th>
          </tr>
        </thead>
        <tbody>
          {% for entry in page.items %}
            <tr>
              <td class="whitespace-nowrap">{{ entry.created_at|format_time }}</td>
              <td>{{ entry.moderator|get_display_name }}</td>
              <td class="font-semibold">{{ entry.action|get_label:"audit_action" }}</td>
              <td title="{{ entry.target_id }}">
                {% with url=entry|get_target_url %}
                  {% if url %}<a class="link" href="{{ url }}">#{{ entry.target_id|shorten_id }}</a>{% else %}#{{ entry.target_id|shorten_id }}{% endif %}
                {% endwith %}
              </td>
              <td>
                {% if entry.affected_user_id %}
                  <a class="link" href="{% url 'staff:user' entry.affected_user_id %}">#{{ entry.affected_user_id|shorten_id }}</a>
                {% endif %}
              </td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    {% else %}
      {% include "staff/partials/empty.html" with icon="history" heading=_("Nothing found") %}
    {% endif %}
    {% include "staff/partials/pagination.html" %}
  </div>
{% endblock %}
