{% extends "staff/document.html" %}
{% load i18n static %}

{% block base %}
  <header class="top-bar sign-in-bar">{% include "staff/partials/preferences.html" %}</header>
  <main class="sign-in">
    <div class="card stack">
      <img src="{% static 'staff/logo.svg' %}" alt="Dvorik" width="56" height="56">
      <div>
        <h1>{{ content_title }}</h1>
        <p class="mt-1 text-subtle">{{ content_subtitle }}</p>
      </div>
      {% include "staff/partials/messages.html" %}
      {% block content %}{% endblock %}
    </div>
  </main>
{% endblock %}
