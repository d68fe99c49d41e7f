/* global ClipboardJS, wp */

(() => {
  const COPIED_LABEL_DURATION_MS = 2000;

  // WordPress's ClipboardJS also works over HTTP, where navigator.clipboard does not exist.
  for (const button of document.querySelectorAll('.tillside [data-clipboard-text]')) {
    const label = button.textContent;

    new ClipboardJS(button).on('success', () => {
      button.textContent = button.dataset.copiedLabel;
      button.focus();
      wp.a11y.speak(button.dataset.copiedLabel);
      setTimeout(() => (button.textContent = label), COPIED_LABEL_DURATION_MS);
    });
  }

  for (const form of document.querySelectorAll('.tillside form[data-confirmation]')) {
    form.addEventListener('submit', event => {
      if (!window.confirm(form.dataset.confirmation)) {
        event.preventDefault();
      }
    });
  }

  // Makes a reload a GET request; a repeated POST would create a second key.
  window.history.replaceState(null, '', window.location.href);
})();
