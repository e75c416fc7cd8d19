{% extends "staff/queue_item_base.html" %}
{% load i18n staff %}

{% block pretitle %}
  {% if thread.dispute_id %}
    <a class="link" href="{% url 'staff:dispute' thread.dispute_id %}">{% translate "Dispute" %} #{{ thread.dispute_id|shorten_id }}</a>
  {% elif not position %}
    <a class="link" href="{% url 'staff:queue' 'support' %}">{% translate "Support" %}</a>
  {% endif %}
{% endblock %}
{% block content_title %}{{ thread.user|get_display_name }}{% endblock %}

{% block primary %}
  <div class="card tall-conversation">{% include "staff/partials/conversation.html" %}</div>
{% endblock %}

{% block secondary %}
  {% if position.number %}
    {% include "staff/partials/action_form.html" with action="mark_answered" label=_("Mark as answered") key="A" variant="neutral-button" %}
  {% endif %}
  <section class="card stack">
    <h2>{% translate "User" %}</h2>
    {% include "staff/partials/person.html" with person=thread.user %}
    {% include "staff/partials/user_facts.html" with account=thread.user %}
    <div>
      <h3>{% translate "Bookings as driver" %}</h3>
      <ul class="rows">
        {% for booking in bookings %}
          <li>
            <a class="link" href="{% url 'staff:booking' booking.id %}">{{ booking.start|format_time:booking.time_zone }}</a>
            {{ booking.effective_status|render_chip:"booking_status" }}
          </li>
        {% empty %}
          <li class="text-subtle">{% translate "None yet" %}</li>
        {% endfor %}
      </ul>
    </div>
  </section>
{% endblock %}
