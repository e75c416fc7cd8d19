{% load i18n staff %}

{% with thread=conversation.thread rows=conversation.messages name=conversation.thread.user|get_display_name %}
  <div id="thread-{{ thread.id }}" class="stack conversation">
    <div class="message-scroller" tabindex="0" role="log"
         aria-label="{% blocktranslate %}Conversation with {{ name }}{% endblocktranslate %}">
      <div class="message-list">
        <p class="no-messages">{% translate "No messages yet" %}</p>
        {% include "staff/partials/earlier_messages.html" %}
        {% include "staff/partials/message_poller.html" with last_message=rows|last %}
      </div>
    </div>

    {% if thread.is_closed or not thread.user.is_active %}
      <p class="notice neutral">{% render_icon "lock" %} {% translate "This conversation is read-only." %}</p>
    {% else %}
      {# Only this conversation is replaced, so text typed elsewhere on the page stays. #}
      <form class="composer" hx-post="{% url 'staff:thread' thread.id %}" hx-target="#thread-{{ thread.id }}"
            hx-select="#thread-{{ thread.id }}" hx-select-oob="#messages,#support-size" hx-swap="outerHTML"
            hx-sync="this:drop" data-shortcut="KeyM">
        {% csrf_token %}
        <input type="hidden" name="action" value="send_message">
        <input type="hidden" name="client_id" value="{{ conversation.client_id }}">
        <div class="field grow">
          {{ forms.send_message.text.errors }}
          <textarea id="reply-{{ thread.id }}" name="text" rows="2" required
                    aria-label="{% blocktranslate %}Reply to {{ name }}{% endblocktranslate %}"
                    placeholder="{% translate 'Reply as Support' %}">{{ forms.send_message.text.value|default:"" }}</textarea>
        </div>
        <button class="icon-button send-button" title="{% translate 'Send' %} (Ctrl+Enter)">{% render_icon "send" %}</button>
      </form>
    {% endif %}
  </div>
{% endwith %}
