{% extends "staff/detail_base.html" %}
{% load i18n staff %}

{% block pretitle %}{% translate "User" %} #{{ account.id|shorten_id }}{% endblock %}
{% block content_title %}{{ account|get_display_name }}{% endblock %}
{% block content_subtitle %}{% if account.phone %}{{ account.phone|format_phone }}{% endif %}{% endblock %}
{% block status %}
  {{ account.status|render_chip:"user_status" }}
  {% if account.is_staff %}<span class="chip primary">{% translate "Moderator" %}</span>{% endif %}
{% endblock %}

{% block primary %}
  <div class="card table-card">
    <nav class="tabs" aria-label="{% translate 'Records of the user' %}">
      {% for tab, tab_title in tab_titles.items %}
        <a href="?tab={{ tab }}" {% if tab == current_tab %}aria-current="page"{% endif %}>{{ tab_title }}</a>
      {% endfor %}
    </nav>
    {% if not page.items %}
      {% include "staff/partials/empty.html" with icon="inbox" heading=_("None yet") %}
    {% elif current_tab == "spaces" %}
      {% include "staff/partials/space_table.html" with spaces=page.items %}
    {% else %}
      {% include "staff/partials/booking_table.html" with bookings=page.items %}
    {% endif %}
    {% include "staff/partials/pagination.html" %}
  </div>
{% endblock %}

{% block secondary %}
  <section class="card stack">
    <h2>{% translate "History" %}</h2>
    {% include "staff/partials/user_facts.html" %}
    {% include "staff/partials/decisions.html" %}
    <a class="link" href="{% url 'staff:payouts' account.id %}">{% translate "Balance and payouts" %}</a>
    <a class="link" href="{% url 'staff:audit_log' %}?affected_user_id={{ account.id }}">{% translate "All entries in the audit log" %}</a>
  </section>
  {% if account != user and account.status != "deleted" %}
    {% include "staff/partials/action_form.html" with action="open_support_thread" label=_("Open support chat") variant="neutral-button" %}
    {% if account.is_active %}
      {% include "staff/partials/suspension.html" %}
    {% else %}
      {% include "staff/partials/action_form.html" with action="lift_suspension" label=_("Lift the suspension") variant="gradient-button" %}
    {% endif %}
  {% endif %}
{% endblock %}
