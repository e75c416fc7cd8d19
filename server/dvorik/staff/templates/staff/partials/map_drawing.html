{% load i18n l10n staff %}
{% url "staff:map" as map_url %}

{% localize off %}
<div class="map-content zoom-{{ zoom }}">
  <svg viewBox="0 0 {{ width }} {{ height }}" preserveAspectRatio="xMidYMid slice" role="img" aria-label="{% translate 'Map with the pin of the space' %}">
    {% for shape in drawing.shapes %}
      <path class="map-{{ shape.layer }}" data-class="{{ shape.feature_class }}" d="{{ shape.path }}" />
    {% endfor %}
    {% for label in drawing.labels %}
      <text transform="translate({{ label.x }} {{ label.y }}) rotate({{ label.angle }})">{{ label.text }}</text>
    {% endfor %}
    <svg x="50%" y="50%" overflow="visible">
      <path class="map-pin" d="M0 0C-5-9-15-16-15-27a15 15 0 0 1 30 0C15-16 5-9 0 0Z" />
      <circle class="map-pin-center" cy="-27" r="5" />
    </svg>
  </svg>
  {% if not drawing.shapes %}<p class="map-caption chip warning">{% translate "Our map has no data here" %}</p>{% endif %}
  <div class="map-controls segments">
    <button title="{% translate 'Zoom in' %}" hx-get="{{ map_url }}{% querystring zoom=closer_zoom %}" {% if zoom == closer_zoom %}disabled{% endif %}>{% render_icon "add" %}</button>
    <button title="{% translate 'Zoom out' %}" hx-get="{{ map_url }}{% querystring zoom=farther_zoom %}" {% if zoom == farther_zoom %}disabled{% endif %}>{% render_icon "remove" %}</button>
  </div>
  <p class="map-attribution">© OpenMapTiles © OpenStreetMap contributors</p>
</div>
{% endlocalize %}
