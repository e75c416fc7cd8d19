{% load i18n staff %}
{% get_current_language as current_language %}
{% get_available_languages as languages %}

<div class="preferences">
  <form class="segments" method="post" action="{% url 'staff:language' %}">
    {% csrf_token %}
    <input type="hidden" name="next" value="{{ request.get_full_path }}">
    {% for code, name in languages %}
      <button name="language" value="{{ code }}" title="{{ code|language_name_local|capfirst }}"
              aria-pressed="{% if code == current_language %}true{% else %}false{% endif %}">{{ code|upper }}</button>
    {% endfor %}
  </form>
  <div class="segments">
    <button title="{% translate 'Light theme' %}" x-on:click="switchTheme('light')" x-bind:aria-pressed="adminTheme === 'light'">{% render_icon "light_mode" %}</button>
    <button title="{% translate 'Dark theme' %}" x-on:click="switchTheme('dark')" x-bind:aria-pressed="adminTheme === 'dark'">{% render_icon "dark_mode" %}</button>
    <button title="{% translate 'System theme' %}" x-on:click="switchTheme('auto')" x-bind:aria-pressed="adminTheme === 'auto'">{% render_icon "computer" %}</button>
  </div>
</div>
