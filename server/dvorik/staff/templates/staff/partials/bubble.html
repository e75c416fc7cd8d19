{# Parameters: `message`, `sender_name` and `is_outgoing`. #}
{% load i18n staff %}

<div class="bubble{% if is_outgoing %} outgoing{% endif %}">
  {% if message.attachment %}
    <a href="{{ message.attachment|get_photo_url }}" target="_blank">
      <img src="{{ message.attachment|get_thumbnail_url }}" alt="{% translate 'Photo' %}">
    </a>
  {% elif not message.text %}
    <p class="text-subtle">{% translate "Erased with the account" %}</p>
  {% endif %}
  <p class="user-text">{{ message.text }}</p>
  <p class="row-note">
    {{ sender_name }} · <span class="whitespace-nowrap">{{ message.created_at|format_time }}</span>{% if message.hidden %} · {% translate "Hidden" %}{% endif %}
  </p>
</div>
