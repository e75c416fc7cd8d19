{% extends "staff/base.html" %}
{% load i18n %}

{% block content_title %}{% translate "Page not found" %}{% endblock %}

{% block content %}
  <div class="card">
    {% include "staff/partials/empty.html" with icon="wrong_location" heading=_("Nothing is at this address") text=_("Check the link, or use the search above.") has_dashboard_link=True %}
  </div>
{% endblock %}
