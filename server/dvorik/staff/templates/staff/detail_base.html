{% extends "staff/base.html" %}

{% block content %}
  <div class="detail">
    <div class="stack">{% block primary %}{% endblock %}</div>
    <div class="stack detail-side">{% block secondary %}{% endblock %}</div>
  </div>
{% endblock %}
