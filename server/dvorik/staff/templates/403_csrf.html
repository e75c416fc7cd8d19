{# Django renders this for a stale CSRF token. Only the console's forms have one. #}
{% extends "staff/sign_in_base.html" %}
{% load i18n unfold %}

{% block content_title %}{% translate "Nothing was saved" %}{% endblock %}
{% block content_subtitle %}{% translate "The page was opened before your last sign-in, or cookies are off. Open it again and repeat the action." %}{% endblock %}

{% block content %}
  {% url "staff:index" as dashboard_url %}
  {% component "unfold/components/button.html" with href=dashboard_url size="md" variant="default" class="gradient-button" %}{% translate "Open the console" %}{% endcomponent %}
{% endblock %}
