{% load i18n staff unfold %}

{% with thread=conversation.thread rows=conversation.messages name=conversation.thread.user|get_display_name %}
  <div id="thread-{{ thread.id }}" class="stack">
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
                    placeholder="{% translate 'Reply as Support. Ctrl+Enter sends.' %}">{{ forms.send_message.text.value|default:"" }}</textarea>
        </div>
        {% component "unfold/components/button.html" with submit=1 size="md" %}{% translate "Send" %}{% endcomponent %}
      </form>
    {% endif %}
  </div>
{% endwith %}
