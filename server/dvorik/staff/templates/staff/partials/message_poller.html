{# Replaces itself with the messages after `last_message` and with the next poller. #}
{% load l10n %}

{% with sequence=last_message.sequence|default:0|unlocalize %}
  <div hidden hx-get="{% url 'staff:new_messages' thread.id %}?sequence={{ sequence }}"
       hx-trigger="every 2s [!document.hidden]" hx-swap="outerHTML">
    {% if thread.kind == "support" %}<input type="hidden" form="mark_answered" name="sequence" value="{{ sequence }}">{% endif %}
  </div>
{% endwith %}
