{% load i18n staff %}

<button class="icon-button shortcuts-button" popovertarget="shortcuts" data-shortcut="Shift+Slash"
        title="{% translate 'Keyboard shortcuts' %}">{% render_icon "keyboard" %}</button>
<section id="shortcuts" class="card" popover aria-labelledby="shortcuts-title">
  <h2 id="shortcuts-title">{% translate "Keyboard shortcuts" %}</h2>
  <ul class="rows">
    <li>{% translate "Next item or row" %} <kbd>J</kbd></li>
    <li>{% translate "Previous item or row" %} <kbd>K</kbd></li>
    <li>{% translate "Back to the list" %} <kbd>U</kbd></li>
    <li>{% translate "Go to approval or the main action" %} <kbd>A</kbd></li>
    <li>{% translate "Go to rejection or hiding" %} <kbd>R</kbd></li>
    <li>{% translate "Write a message" %} <kbd>M</kbd></li>
    <li>{% translate "Confirm" %} <kbd>Enter</kbd></li>
    <li>{% translate "Confirm from a text field" %} <kbd>Ctrl+Enter</kbd></li>
    <li>{% translate "Leave a text field" %} <kbd>Esc</kbd></li>
    <li>{% translate "Search" %} <kbd>/</kbd></li>
  </ul>
  <div class="field" x-data="{ isEnabled: $persist(true).as('areShortcutsEnabled') }">
    <label class="option">
      <input id="shortcuts-switch" type="checkbox" x-model="isEnabled"> {% translate "Use single-key shortcuts" %}
    </label>
  </div>
</section>
