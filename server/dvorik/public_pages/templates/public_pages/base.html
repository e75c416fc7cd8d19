{% load i18n static %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Dvorik</title>
    <link rel="icon" href="{% static 'public_pages/logo.svg' %}">
    <link rel="stylesheet" href="{% static 'public_pages/pages.css' %}">
    {% block head %}{% endblock %}
  </head>
  <body class="{% block body_class %}{% endblock %}">
    <header>
      <span class="brand"><img src="{% static 'public_pages/logo.svg' %}" alt="" width="36" height="36">Dvorik</span>
      <nav aria-label="{% translate 'Language' %}">
        {% for code, name in languages %}
          <a href="?lang={{ code }}" lang="{{ code }}"{% if code == language %} aria-current="true"{% endif %}>{{ name }}</a>
        {% endfor %}
      </nav>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <nav aria-label="{% translate 'Pages' %}">
        <a href="/terms?lang={{ language }}">{% translate "Terms of use" %}</a>
        <a href="/privacy?lang={{ language }}">{% translate "Privacy policy" %}</a>
        <a href="/delete-account?lang={{ language }}">{% translate "Delete your account" %}</a>
      </nav>
      <p>{{ operator_name }} · {{ operator_contact|urlize }}</p>
    </footer>
  </body>
</html>
