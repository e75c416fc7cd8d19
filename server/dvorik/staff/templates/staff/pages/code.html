{% extends "staff/sign_in_base.html" %}
{% load i18n staff unfold %}

{% block content_title %}{% translate "Enter the code" %}{% endblock %}
{% block content_subtitle %}{% translate "We sent it to" %} <span class="whitespace-nowrap">{{ view.phone|format_phone }}</span>{% endblock %}

{% block content %}
  <form class="form" method="post">
    {% csrf_token %}
    {% include "staff/partials/fields.html" %}
    {% component "unfold/components/button.html" with submit=1 size="md" class="gradient-button" %}{% translate "Sign in" %}{% endcomponent %}
    <div class="flex flex-wrap gap-4 justify-between">
      <a class="link" href="{% url 'staff:login' %}">{% translate "Change number" %}</a>
      <button class="link" name="resend" formnovalidate>{% translate "Send a new code" %}</button>
    </div>
  </form>
{% endblock %}
