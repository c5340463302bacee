// Physical keys, so that they also work with Caps Lock or a Chinese input method.
const ITEM_OFFSETS_BY_KEY_CODE = { KeyJ: 1, KeyK: -1 };

const queueItems = [...document.querySelectorAll('.queue-item')];
const selectedIndex = queueItems.findIndex((item) => item.hasAttribute('aria-current'));

function openNeighbouringItem(event) {
  const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
  if (!hasModifier && !event.target.matches('input, select')) {
    queueItems[selectedIndex + ITEM_OFFSETS_BY_KEY_CODE[event.code]]?.click();
  }
}

/** Keeps typed text on the page while offline, and keeps a double click from deciding twice. */
function guardSubmission(event) {
  if (!navigator.onLine || document.querySelector('[aria-busy]')) {
    event.preventDefault();
  } else {
    event.submitter?.setAttribute('aria-busy', 'true');
  }
}

/** Removing parts of a profile needs at least one checked part. */
function updateRemoveButton() {
  const button = document.querySelector('form:has([type=checkbox]) [value=remove]');
  button?.toggleAttribute('disabled', !button.form.querySelector(':checked'));
}

function resetPageState() {
  document.getElementById('offline-banner').hidden = navigator.onLine;
  document.querySelector('[aria-busy]')?.removeAttribute('aria-busy');
  updateRemoveButton();
}

document.addEventListener('change', updateRemoveButton);
document.addEventListener('keydown', openNeighbouringItem);
document.addEventListener('submit', guardSubmission);
document.getElementById('back-button')?.addEventListener('click', () => history.back());
for (const eventName of ['online', 'offline', 'pageshow']) {
  window.addEventListener(eventName, resetPageState);
}
if (selectedIndex >= 0) {
  const queue = document.querySelector('.queue');
  queue.scrollTop = queueItems[selectedIndex].offsetTop - queue.clientHeight / 2;
}
