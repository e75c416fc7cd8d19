{% load i18n staff %}

{% for upload, other_uploaders in documents %}
  {% url "staff:document" upload.id as url %}
  <div class="document">
    <p class="flex flex-wrap gap-2 items-center">
      {% render_icon "description" %}
      <a class="link" href="{{ url }}" target="_blank">{{ upload.name }}</a>
      {% if upload in added_uploads %}<span class="chip success">{% translate "Added" %}</span>{% endif %}
    </p>
    {% if upload.mime == "application/pdf" %}
      <iframe src="{{ url }}#navpanes=0&view=FitH" title="{{ upload.name }}"></iframe>
    {% else %}
      <img src="{{ url }}" alt="{{ upload.name }}">
    {% endif %}
  </div>
{% endfor %}
