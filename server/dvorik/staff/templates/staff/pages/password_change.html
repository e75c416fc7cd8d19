{% extends "staff/base.html" %}
{% load i18n unfold %}

{% block content_title %}{% translate "Change password" %}{% endblock %}
{% block content_subtitle %}{% translate "This signs you out of the console on other devices." %}{% endblock %}

{% block content %}
  <form class="card form narrow" method="post">
    {% csrf_token %}
    {% include "staff/partials/fields.html" %}
    {% component "unfold/components/button.html" with submit=1 size="md" class="gradient-button" %}{% translate "Save password" %}{% endcomponent %}
  </form>
{% endblock %}
