{% load i18n staff static %}
{% url "staff:index" as dashboard_url %}
{% url "staff:audit_log" as audit_log_url %}

{# The popover is the menu of a narrow window. A wide one always shows it. #}
<nav id="sidebar" class="sidebar" popover aria-label="{% translate 'Console' %}">
  <p class="brand">
    <img src="{% static 'staff/logo.svg' %}" alt="" width="36" height="36">
    <span><strong>Dvorik</strong> {% translate "Staff console" %}</span>
    <button class="icon-button menu-button ml-auto" popovertarget="sidebar" title="{% translate 'Close' %}">{% render_icon "close" %}</button>
  </p>

  <a class="nav-item" href="{{ dashboard_url }}" {% if request.path == dashboard_url %}aria-current="page"{% endif %}>
    {% render_icon "space_dashboard" %} {% translate "Dashboard" %}
  </a>
  {% for queue, size in queue_sizes %}
    <a class="nav-item" href="{{ queue.get_url }}" {% if queue.slug == current_queue.slug %}aria-current="page"{% endif %}>
      {% render_icon queue.icon %} {{ queue.title }}
      <span id="{{ queue.slug }}-size" class="badge">{% if size %}{{ size|format_queue_size }}{% endif %}</span>
    </a>
  {% endfor %}
  <a class="nav-item" href="{{ audit_log_url }}" {% if request.path == audit_log_url %}aria-current="page"{% endif %}>
    {% render_icon "history" %} {% translate "Audit log" %}
  </a>

  <p class="sidebar-account">{{ user.name }}</p>
  <a class="nav-item" href="{% url 'staff:password_change' %}">
    {% render_icon "key" %} {% translate "Change password" %}
  </a>
  <form method="post" action="{% url 'staff:logout' %}">
    {% csrf_token %}
    <button class="nav-item">{% render_icon "logout" %} {% translate "Sign out" %}</button>
  </form>
  {% include "staff/partials/preferences.html" %}
</nav>
