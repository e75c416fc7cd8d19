{% load i18n staff %}

<div>
  <h3>{% translate "Latest staff decisions" %}</h3>
  <ul class="rows">
    {% for entry in history.decisions %}
      {% with url=entry|get_target_url %}
        <li>
          {% if url %}<a class="link" href="{{ url }}">{{ entry.action|get_label:"audit_action" }}</a>{% else %}{{ entry.action|get_label:"audit_action" }}{% endif %}
          <span class="row-note">{{ entry.created_at|format_time }}</span>
        </li>
      {% endwith %}
    {% empty %}
      <li class="text-subtle">{% translate "None yet" %}</li>
    {% endfor %}
  </ul>
</div>
