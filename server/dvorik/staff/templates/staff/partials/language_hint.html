{% load i18n %}

<p class="text-subtle text-xs">
  {% blocktranslate trimmed with language=space.owner.language|language_name_translated %}
    The owner's language: {{ language }}. Common reasons are translated for them.
  {% endblocktranslate %}
</p>
