{% load i18n staff %}

{% for upload, other_uploaders in documents %}
  {% if other_uploaders %}
    <p class="notice warning">
      {% render_icon "warning" %}
      <span>
        {% blocktranslate with name=upload.name %}Another account also uploaded “{{ name }}”:{% endblocktranslate %}
        {% for uploader in other_uploaders %}{{ uploader|render_user_link }}{% if not forloop.last %}, {% endif %}{% endfor %}
      </span>
    </p>
  {% endif %}
{% endfor %}
