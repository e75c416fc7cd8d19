{% extends "public_pages/base.html" %}
{% load i18n %}
{% block title %}{{ title }}{% endblock %}
{% block body_class %}narrow{% endblock %}
{% block head %}
  <meta name="robots" content="noindex">
  <meta property="og:site_name" content="Dvorik">
  <meta property="og:title" content="{{ title }}">
  <meta property="og:description" content="{{ address }}">
  {% if photo_url %}<meta property="og:image" content="{{ photo_url }}">{% endif %}
{% endblock %}
{% block content %}
  {% if photo_url %}<img class="cover" src="{{ photo_url }}" alt="">{% endif %}
  <h1>{{ title }}</h1>
  <p class="muted">{{ address }}</p>
  <ul class="chips">
    <li>
      {% if type == "open" %}{% translate "Open-air" %}{% elif type == "covered" %}{% translate "Covered" %}{% elif type == "underground" %}{% translate "Underground" %}{% else %}{% translate "Garage" %}{% endif %}
    </li>
    {% if ev_charging %}<li>{% translate "EV charging" %}</li>{% endif %}
    {% if instant_booking %}<li>{% translate "Instant booking" %}</li>{% endif %}
  </ul>
  <dl class="prices">
    <div><dt>{% translate "Per hour" %}</dt><dd>{{ hourly_price }}</dd></div>
    {% if daily_price %}<div><dt>{% translate "Per day" %}</dt><dd>{{ daily_price }}</dd></div>{% endif %}
  </dl>
  <a class="button primary" href="dvorik://spaces/{{ id }}">{% translate "Open in Dvorik" %}</a>
  <p class="hint">{% translate "To see free times and book, open this page on a phone that has the Dvorik app." %}</p>
{% endblock %}
