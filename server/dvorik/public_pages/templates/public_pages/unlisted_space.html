{% extends "public_pages/base.html" %}
{% load i18n %}
{% block title %}{% translate "This space isn’t available" %}{% endblock %}
{% block content %}
  <h1>{% translate "This space isn’t available" %}</h1>
  <p>{% translate "It was paused or removed. You can find another one in the app." %}</p>
  <a class="button primary" href="dvorik://">{% translate "Open in Dvorik" %}</a>
{% endblock %}
