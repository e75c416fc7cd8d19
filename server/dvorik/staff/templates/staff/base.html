{% extends "staff/document.html" %}
{% load i18n staff static %}

{% block extrahead %}
  {{ block.super }}
  <script src="{% static 'staff/keyboard.js' %}" type="module"></script>
{% endblock %}

{% block base %}
  <a class="skip-link" href="#content">{% translate "Skip to content" %}</a>
  <div class="console">
    {% include "staff/partials/sidebar.html" %}

    <div class="min-w-0">
      <header class="top-bar">
        <button class="icon-button menu-button" popovertarget="sidebar" title="{% translate 'Menu' %}">{% render_icon "menu" %}</button>
        <form class="search" role="search" action="{% url 'staff:search' %}" data-shortcut="Slash">
          {% render_icon "search" %}
          <input type="search" name="q" value="{{ query }}" maxlength="100" required
                 aria-label="{% translate 'Search' %}"
                 placeholder="{% translate 'Phone, name, address, plate or ID' %}">
          <kbd aria-hidden="true">/</kbd>
        </form>
        {% include "staff/partials/shortcuts.html" %}
      </header>

      <main id="content" class="page">
        <p class="notice error connection-notice" role="alert" x-data="{ hasFailed: false }" x-show="hasFailed"
           x-on:htmx:after-request.window="hasFailed = !$event.detail.successful">
          {% render_icon "cloud_off" %}
          {% translate "The page can't update: the connection is down or your session has ended. Your text is kept." %}
        </p>
        <div id="messages">{% include "staff/partials/messages.html" %}</div>
        {% block navigation %}{% endblock %}
        <div class="page-heading">
          {% if pretitle %}<p class="page-pretitle">{{ pretitle }}</p>{% endif %}
          <div class="page-title">
            <h1>{{ content_title }}</h1>
            {% block status %}{% endblock %}
          </div>
          {% if content_subtitle %}<p class="mt-1 text-subtle">{{ content_subtitle }}</p>{% endif %}
        </div>
        {% block content %}{% endblock %}
      </main>
    </div>
  </div>
{% endblock %}
