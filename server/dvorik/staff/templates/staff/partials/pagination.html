{% load i18n %}

{% if page.has_next or page.number > 1 %}
  <nav class="pagination" aria-label="{% translate 'Pages' %}">
    {% if page.number > 1 %}
      <a class="link" href="{% querystring page=page.number|add:-1 %}">{% translate "Previous page" %}</a>
    {% endif %}
    {% if page.has_next %}
      <a class="link ml-auto" href="{% querystring page=page.number|add:1 %}">{% translate "Next page" %}</a>
    {% endif %}
  </nav>
{% endif %}
