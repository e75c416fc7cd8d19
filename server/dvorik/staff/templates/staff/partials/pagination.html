{% load i18n staff %}

{% if page.has_next or page.number > 1 %}
  <nav class="pagination" aria-label="{% translate 'Pages' %}">
    <span class="grow text-subtle">{% blocktranslate with number=page.number %}Page {{ number }}{% endblocktranslate %}</span>
    {% if page.number > 1 %}
      <a class="icon-button" href="{% querystring page=page.number|add:-1 %}" title="{% translate 'Previous page' %}">{% render_icon "chevron_left" %}</a>
    {% endif %}
    {% if page.has_next %}
      <a class="icon-button" href="{% querystring page=page.number|add:1 %}" title="{% translate 'Next page' %}">{% render_icon "chevron_right" %}</a>
    {% endif %}
  </nav>
{% endif %}
