const POLL_INTERVAL_MS = 5000;
const REQUEST_TIMEOUT_MS = 10000;

async function refreshStatus() {
  const response = await fetch('?poll', {signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)});
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const nextMain = page.querySelector('main[data-final]');
  if (!nextMain) {
    throw new Error(`The response with status ${response.status} is not a status page`);
  }
  const main = document.querySelector('main');
  // Replacing equal content would make a screen reader announce it again.
  if (!main.isEqualNode(nextMain)) {
    main.replaceWith(nextMain);
    document.title = page.title;
  }
}

function pollStatus() {
  if (!document.hidden && document.querySelector('main').dataset.final !== 'True') {
    const connectionNote = document.getElementById('connection');
    refreshStatus().then(
      () => (connectionNote.hidden = true),
      () => (connectionNote.hidden = false),
    );
  }
}

setInterval(pollStatus, POLL_INTERVAL_MS);
document.addEventListener('visibilitychange', pollStatus);
