// Keyboard use of the console. `data-shortcut` holds a `KeyboardEvent.code`, which names the
// physical key, so that a shortcut also works in the Russian layout.
const TEXT_FIELD_SELECTOR = 'textarea, select, input:not([type="checkbox"], [type="radio"])';
const ROW_OFFSETS_BY_SHORTCUT = { KeyJ: 1, KeyK: -1 };

/** A form only gets the focus, so that no single key makes a decision. */
function activateElement(element) {
  if (element instanceof HTMLFormElement) {
    element.closest('details')?.setAttribute('open', '');
    element.querySelector('input:not([type="hidden"]), textarea, button').focus();
  } else {
    element.click();
  }
}

function moveRowFocus(offset) {
  const links = [...document.querySelectorAll('.row-link')];
  links[Math.max(0, links.indexOf(document.activeElement) + offset)]?.focus();
}

function handleShortcut(event) {
  const shortcut = event.shiftKey ? `Shift+${event.code}` : event.code;
  const element = document.querySelector(`[data-shortcut="${shortcut}"]`);
  if (element) {
    event.preventDefault();
    activateElement(element);
  } else if (shortcut in ROW_OFFSETS_BY_SHORTCUT) {
    moveRowFocus(ROW_OFFSETS_BY_SHORTCUT[shortcut]);
  }
}

function handleKeyDown(event) {
  const { key, target } = event;
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  if (target.matches(TEXT_FIELD_SELECTOR)) {
    if (key === 'Enter' && hasModifier) {
      event.preventDefault();
      target.form.requestSubmit();
    } else if (key === 'Escape') {
      target.blur();
    }
  } else if (!hasModifier && document.getElementById('shortcuts-switch').checked) {
    handleShortcut(event);
  }
}

/** The next item has its button in the same position, so a double click would decide two items. */
function ignoreRepeatedClick(event) {
  if (event.detail > 1 && event.target.closest('[type="submit"]')) {
    event.preventDefault();
  }
}

document.addEventListener('keydown', handleKeyDown);
document.addEventListener('click', ignoreRepeatedClick);
