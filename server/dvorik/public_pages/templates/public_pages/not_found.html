{% extends "public_pages/base.html" %}
{% load i18n static %}
{% block title %}{% translate "Page not found" %}{% endblock %}
{% block body_class %}narrow{% endblock %}
{% block content %}
  <div class="outcome">
    <img src="{% static 'public_pages/not-found.svg' %}" alt="" width="280" height="200">
    <h1>{% translate "Page not found" %}</h1>
    <p class="muted">{% translate "The link may be incomplete. To find and book parking, use the app." %}</p>
    <a class="button primary" href="dvorik://">{% translate "Open in Dvorik" %}</a>
  </div>
{% endblock %}
