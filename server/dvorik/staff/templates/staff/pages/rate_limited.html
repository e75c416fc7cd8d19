{% extends "staff/base.html" %}
{% load i18n %}

{% block content_title %}{% translate "Nothing was saved" %}{% endblock %}

{% block content %}
  <div class="card">
    {% include "staff/partials/empty.html" with icon="hourglass_top" color="warning" heading=refusal return_url=request.get_full_path %}
  </div>
{% endblock %}
