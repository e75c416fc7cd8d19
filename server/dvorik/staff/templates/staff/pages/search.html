{% extends "staff/base.html" %}
{% load i18n %}

{% block content_title %}{% translate "Search" %}{% endblock %}
{% block content_subtitle %}{% if results.users or results.spaces or results.bookings %}{% translate "The 25 newest matches of each kind, at most." %}{% endif %}{% endblock %}

{% block content %}
  <div class="stack">
    {% if results.users %}
      <div class="card table-card">{% include "staff/partials/user_table.html" with users=results.users %}</div>
    {% endif %}
    {% if results.spaces %}
      <div class="card table-card">{% include "staff/partials/space_table.html" with spaces=results.spaces %}</div>
    {% endif %}
    {% if results.bookings %}
      <div class="card table-card">{% include "staff/partials/booking_table.html" with bookings=results.bookings %}</div>
    {% endif %}
    {% if not results.users and not results.spaces and not results.bookings %}
      <div class="card">
        {% include "staff/partials/empty.html" with icon="search_off" heading=_("Nothing found") text=_("Enter a whole phone number or plate, a name, a title, an address, or at least 8 characters of an ID.") %}
      </div>
    {% endif %}
  </div>
{% endblock %}
