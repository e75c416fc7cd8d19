{% load i18n staff static %}
{% url "staff:index" as dashboard_url %}
{% url "staff:audit_log" as audit_log_url %}

<nav class="sidebar" aria-label="{% translate 'Console' %}">
  <p class="brand">
    <img src="{% static 'staff/logo.svg' %}" alt="" width="36" height="36">
    <span><strong>Dvorik</strong> {% translate "Staff console" %}</span>
  </p>

  <a class="nav-item" href="{{ dashboard_url }}" {% if request.path == dashboard_url %}aria-current="page"{% endif %}>
    {% render_icon "space_dashboard" %} {% translate "Dashboard" %}
  </a>
  {% for queue, size in queue_sizes %}
    <a class="nav-item" href="{{ queue.get_url }}" {% if queue.slug == current_queue.slug %}aria-current="page"{% endif %}>
      {% render_icon queue.icon %} {{ queue.title }}
      {% if size %}<span class="badge">{{ size|format_queue_size }}</span>{% endif %}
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
</nav>
