{# With `other_photos`, a photo that they lack is marked with `difference_label`. #}
{% load i18n staff %}

<ul class="photos">
  {% for photo in photos %}
    <li>
      <a href="{{ photo|get_photo_url }}" target="_blank">
        <img src="{{ photo|get_thumbnail_url }}"
             alt="{% blocktranslate with number=forloop.counter %}Photo {{ number }}{% endblocktranslate %}">
      </a>
      {% if difference_label and photo not in other_photos %}
        <span class="chip {{ difference_color }}">{{ difference_label }}</span>
      {% endif %}
    </li>
  {% endfor %}
</ul>
