// unfold hides the page until Alpine has started, and a hidden element cannot take the focus. The
// browser's own autofocus and fragment focus are therefore repeated after loading.
window.addEventListener('load', () => {
  if (document.activeElement === document.body) {
    document.querySelector('[aria-invalid="true"], [autofocus], .row-link:target')?.focus();
  }
});
