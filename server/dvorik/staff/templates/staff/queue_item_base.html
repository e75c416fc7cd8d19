{% extends "staff/detail_base.html" %}
{% load i18n staff %}

{% block navigation %}
  {% if position %}
    <nav class="queue-navigation" aria-label="{{ current_queue.title }}">
      <a class="link" href="{{ position.list_url }}" data-shortcut="KeyU">{% render_icon "arrow_back" %} {{ current_queue.title }}</a>
      {% if position.number %}
        <span class="text-subtle">{% blocktranslate with number=position.number|format_queue_size size=position.queue_size|format_queue_size %}{{ number }} of {{ size }}{% endblocktranslate %}</span>
      {% endif %}
      {% include "staff/partials/queue_step.html" with url=position.previous_url label=_("Previous in queue") icon="chevron_left" shortcut="KeyK" %}
      {% include "staff/partials/queue_step.html" with url=position.next_url label=_("Next in queue") icon="chevron_right" shortcut="KeyJ" %}
    </nav>
  {% endif %}
{% endblock %}
