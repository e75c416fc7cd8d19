{% extends "staff/detail_base.html" %}
{% load i18n staff unfold %}

{% block pretitle %}<a class="link" href="{{ current_queue.get_url }}">{{ current_queue.title }}</a>{% endblock %}

{% block page_actions %}
  {% if next_url %}
    {% component "unfold/components/button.html" with href=next_url variant="default" %}
      {% translate "Next in queue" %} {% render_icon "arrow_forward" %}
    {% endcomponent %}
  {% endif %}
{% endblock %}
