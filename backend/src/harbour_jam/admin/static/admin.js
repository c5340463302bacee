const ITEM_OFFSETS_BY_KEY = { j: 1, k: -1 };

const queueItems = [...document.querySelectorAll('.queue-item')];
const selectedIndex = queueItems.findIndex((item) => item.hasAttribute('aria-current'));

function openNeighbouringItem(event) {
  const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
  if (!hasModifier && !event.target.matches('input, select')) {
    queueItems[selectedIndex + ITEM_OFFSETS_BY_KEY[event.key]]?.click();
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

function resetPageState() {
  document.getElementById('offline-banner').hidden = navigator.onLine;
  document.querySelector('[aria-busy]')?.removeAttribute('aria-busy');
}

document.addEventListener('keydown', openNeighbouringItem);
document.addEventListener('submit', guardSubmission);
for (const eventName of ['online', 'offline', 'pageshow']) {
  window.addEventListener(eventName, resetPageState);
}
if (selectedIndex >= 0) {
  const queue = document.querySelector('.queue');
  queue.scrollTop = queueItems[selectedIndex].offsetTop - queue.clientHeight / 2;
}
