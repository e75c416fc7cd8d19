{% extends "public_pages/base.html" %}
{% load i18n %}
{% block title %}{{ title }}{% endblock %}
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
  <p>{{ address }}</p>
  <p>
    <strong>{% blocktranslate with price=rubles_per_hour|floatformat:"-2g" %}{{ price }} ₽ an hour{% endblocktranslate %}</strong>
    {% if rubles_per_day %}· {% blocktranslate with price=rubles_per_day|floatformat:"-2g" %}{{ price }} ₽ a day{% endblocktranslate %}{% endif %}
  </p>
  <a class="button primary" href="dvorik://spaces/{{ id }}">{% translate "Open in Dvorik" %}</a>
  <p>{% translate "To see free times and book, open this page on a phone that has the Dvorik app." %}</p>
{% endblock %}
