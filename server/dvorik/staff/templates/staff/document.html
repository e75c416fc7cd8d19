{% extends "unfold/layouts/skeleton.html" %}
{% load static %}

{% block title %}{{ content_title }} · Dvorik{% endblock %}

{% block extrastyle %}
  <link href="{% static 'staff/theme.css' %}" rel="stylesheet">
  <link href="{% static 'staff/layout.css' %}" rel="stylesheet">
  <link href="{% static 'staff/components.css' %}" rel="stylesheet">
  <link href="{% static 'staff/navigation.css' %}" rel="stylesheet">
  <link href="{% static 'staff/tables.css' %}" rel="stylesheet">
  <link href="{% static 'staff/forms.css' %}" rel="stylesheet">
  <link href="{% static 'staff/review.css' %}" rel="stylesheet">
  <link href="{% static 'staff/conversation.css' %}" rel="stylesheet">
{% endblock %}

{% block extrahead %}<script src="{% static 'staff/initialFocus.js' %}" type="module"></script>{% endblock %}
