{% extends "staff/sign_in_base.html" %}
{% load i18n unfold %}

{% block content_title %}{% translate "Staff console" %}{% endblock %}
{% block content_subtitle %}{% translate "Enter your password, and we will text you a code." %}{% endblock %}

{% block content %}
  <form class="form" method="post">
    {% csrf_token %}
    {% include "staff/partials/fields.html" %}
    {% component "unfold/components/button.html" with submit=1 size="md" class="gradient-button" %}{% translate "Get code" %}{% endcomponent %}
  </form>
{% endblock %}
