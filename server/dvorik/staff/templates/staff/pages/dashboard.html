{% extends "staff/base.html" %}
{% load i18n staff %}

{% block content_title %}{% translate "Dashboard" %}{% endblock %}
{% block content_subtitle %}{% translate "What is waiting for you, and for how long." %}{% endblock %}

{% block content %}
  <div class="queue-cards">
    {% for queue, size in queue_sizes %}
      {% with row=queue.get_first_row %}
        <section class="card queue-card" aria-labelledby="{{ queue.slug }}-title">
          <div class="flex gap-3 items-center">
            <span class="icon-tile {{ row|yesno:'primary,neutral' }}">{% render_icon queue.icon %}</span>
            <h2 id="{{ queue.slug }}-title" class="grow"><a class="row-link" href="{{ queue.get_url }}">{{ queue.title }}</a></h2>
            <p class="queue-size">{{ size|format_queue_size }}</p>
          </div>
          <p class="queue-description grow text-subtle">{{ queue.description }}</p>
          {% if row %}
            <a class="queue-oldest" href="{{ row.url }}">
              <span class="grow min-w-0">
                <span class="row-note block">{% blocktranslate with age=row.waiting_since|format_age %}Oldest · {{ age }}{% endblocktranslate %}</span>
                <strong class="block truncate">{{ row.title }}</strong>
              </span>
              {% if row.labels %}<span class="chip {{ row.labels.0.color }}">{{ row.labels.0.text }}</span>{% endif %}
              {% render_icon "arrow_forward" %}
            </a>
          {% else %}
            <p class="queue-oldest success">{% render_icon "check_circle" %} {% translate "All clear" %}</p>
          {% endif %}
        </section>
      {% endwith %}
    {% endfor %}
  </div>
{% endblock %}
