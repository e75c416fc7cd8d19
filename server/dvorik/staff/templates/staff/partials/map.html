{% load i18n l10n staff %}

<div class="map" hx-get="{% url 'staff:map' %}?lat={{ location.lat|unlocalize }}&lon={{ location.lon|unlocalize }}&zoom=16"
     hx-trigger="load" hx-target="this" hx-select=".map-content"
     x-data="{ hasFailed: false }" x-on:htmx:after-request="hasFailed = $event.detail.failed !== false">
  <p class="map-placeholder" x-show="!hasFailed">{% translate "Loading the map…" %}</p>
  <p class="map-placeholder" x-show="hasFailed">{% translate "The map didn't load. Reload the page." %}</p>
</div>
