{% load i18n staff %}

{% if not snapshot %}
  <p class="text-subtle">{% translate "Erased with the account" %}</p>
{% elif report.target_type == "space" %}
  {% include "staff/partials/photos.html" %}
  <dl class="facts">
    <div class="wide"><dt>{% translate "Title" %}</dt><dd>{{ snapshot.title }}</dd></div>
    <div><dt>{% translate "Address" %}</dt><dd>{{ snapshot.address }}</dd></div>
    <div><dt>{% translate "Per hour" %}</dt><dd>{{ snapshot.price_per_hour|format_money }}</dd></div>
    <div><dt>{% translate "Per day" %}</dt><dd>{% if snapshot.price_per_day %}{{ snapshot.price_per_day|format_money }}{% else %}—{% endif %}</dd></div>
    <div class="wide"><dt>{% translate "Rules" %}</dt><dd class="user-text">{{ snapshot.rules|default:"—" }}</dd></div>
  </dl>
  <a class="link" href="{% url 'staff:space' report.target_id %}">{% translate "Open the listing" %}</a>
{% elif report.target_type == "review" %}
  <blockquote class="quote">
    <strong>★ {{ snapshot.rating }} / 5</strong>
    <p class="user-text">{{ snapshot.text }}</p>
  </blockquote>
  <a class="link" href="{% url 'staff:space' snapshot.space_id %}">{% translate "Open the listing" %}</a>
{% else %}
  <div class="message-list">
    <p class="no-messages">{% translate "No messages yet" %}</p>
    {% for message in snapshot_messages %}
      {% include "staff/partials/bubble.html" with sender_name=message.sender|get_display_name is_outgoing=message.is_from_reporter %}
    {% endfor %}
  </div>
{% endif %}
