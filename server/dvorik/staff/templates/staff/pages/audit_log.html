{% extends "staff/base.html" %}
{% load i18n staff unfold %}

{% block content_title %}{% translate "Audit log" %}{% endblock %}
{% block content_subtitle %}{% translate "Every staff action and document download, newest first." %}{% endblock %}

{% block content %}
  <div class="card table-card">
    <form class="filters">
      {% include "staff/partials/fields.html" %}
      {{ form.affected_user_id }}
      {% component "unfold/components/button.html" with submit=1 size="md" variant="default" class="neutral-button" %}{% translate "Apply" %}{% endcomponent %}
      {% if filtered_user %}<span class="chip primary">{% translate "User" %}: {{ filtered_user|get_display_name }}</span>{% endif %}
      {% if form.has_changed %}<a class="link py-3" href="{% url 'staff:audit_log' %}">{% translate "Reset filters" %}</a>{% endif %}
    </form>
    {% if page.items %}
      <table class="data-table">
        <thead>
          <tr>
            <th>{% translate "Action" %}</th><th>{% translate "User" %}</th><th>{% translate "Moderator" %}</th>
          </tr>
        </thead>
        <tbody>
          {% for entry, affected_user in rows %}
            <tr>
              <td>
                <span class="font-semibold">{{ entry.action|get_label:"audit_action" }}</span>
                {% with url=entry|get_target_url %}
                  {% if url %}<a class="link" href="{{ url }}">#{{ entry.target_id|shorten_id }}</a>{% else %}<span class="text-subtle">#{{ entry.target_id|shorten_id }}</span>{% endif %}
                {% endwith %}
              </td>
              <td>{% if affected_user %}{{ affected_user|render_user_link }}{% endif %}</td>
              <td class="full-line">{{ entry.moderator|get_display_name }}<p class="row-note whitespace-nowrap">{{ entry.created_at|format_time }}</p></td>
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
