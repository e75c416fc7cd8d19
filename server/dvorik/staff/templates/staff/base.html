{% extends "staff/document.html" %}
{% load i18n staff %}

{% block base %}
  <a class="skip-link" href="#content">{% translate "Skip to content" %}</a>
  <div class="console">
    {% include "staff/partials/sidebar.html" %}

    <div class="min-w-0">
      <header class="top-bar">
        <form class="search" role="search" action="{% url 'staff:search' %}">
          {% render_icon "search" %}
          <input type="search" name="q" value="{{ query }}" maxlength="100" required
                 aria-label="{% translate 'Search' %}"
                 placeholder="{% translate 'Phone, plate or ID' %}">
        </form>
        {% include "staff/partials/preferences.html" %}
      </header>

      <main id="content" class="page">
        <p class="notice error connection-notice" role="alert" x-data="{ hasFailed: false }" x-show="hasFailed"
           x-on:htmx:after-request.window="hasFailed = !$event.detail.successful">
          {% render_icon "cloud_off" %}
          {% translate "The page can't update: the connection is down or your session has ended. Your text is kept." %}
        </p>
        <div id="messages">{% include "staff/partials/messages.html" %}</div>
        <div class="page-heading">
          <div class="min-w-0">
            {% if pretitle %}<p class="page-pretitle">{{ pretitle }}</p>{% endif %}
            <div class="flex flex-wrap gap-3 items-center">
              <h1>{{ content_title }}</h1>
              {% block status %}{% endblock %}
            </div>
            {% if content_subtitle %}<p class="mt-1 text-subtle">{{ content_subtitle }}</p>{% endif %}
          </div>
          {% block page_actions %}{% endblock %}
        </div>
        {% block content %}{% endblock %}
      </main>
    </div>
  </div>
{% endblock %}
