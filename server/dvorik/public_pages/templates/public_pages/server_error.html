{% extends "public_pages/base.html" %}
{% load i18n static %}
{% block title %}{% translate "Something went wrong" %}{% endblock %}
{% block body_class %}narrow{% endblock %}
{% block content %}
  <div class="outcome">
    <img src="{% static 'public_pages/error.svg' %}" alt="" width="280" height="200">
    <h1>{% translate "Something went wrong" %}</h1>
    <p class="muted">{% translate "The problem is on our side. Please try again in a minute." %}</p>
    <a class="button primary" href="?{{ request.GET.urlencode }}">{% translate "Try again" %}</a>
  </div>
{% endblock %}
