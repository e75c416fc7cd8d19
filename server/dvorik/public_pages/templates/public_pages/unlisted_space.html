{% extends "public_pages/base.html" %}
{% load i18n static %}
{% block title %}{% translate "This space isn’t available" %}{% endblock %}
{% block body_class %}narrow{% endblock %}
{% block content %}
  <div class="outcome">
    <img src="{% static 'public_pages/parking.svg' %}" alt="" width="280" height="200">
    <h1>{% translate "This space isn’t available" %}</h1>
    <p class="muted">{% translate "It was paused or removed. You can find another one in the app." %}</p>
    <a class="button primary" href="dvorik://">{% translate "Open in Dvorik" %}</a>
  </div>
{% endblock %}
