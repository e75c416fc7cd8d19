{% load i18n staff %}

<div class="flex gap-3 items-center">
  <span class="avatar" aria-hidden="true">{{ person|get_display_name|first|upper }}</span>
  <div class="min-w-0">
    {{ person|render_user_link }}
    {% if person.status != "active" %}{{ person.status|render_chip:"user_status" }}{% endif %}
    <p class="text-subtle">{% if role %}{{ role }}{% if person.phone %} · {% endif %}{% endif %}{% if person.phone %}<span class="whitespace-nowrap">{{ person.phone|format_phone }}</span>{% endif %}</p>
  </div>
</div>
