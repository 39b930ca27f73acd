// Keeps the parts of a page marked data-live up to date, without touching a form or the keyboard's place.
const REFRESH_MS = 4000;

function replaceContent(region, fresh) {
  if (!fresh || fresh.innerHTML === region.innerHTML) return;
  const focusedLink = region.contains(document.activeElement) && document.activeElement.getAttribute('href');
  region.replaceChildren(...fresh.childNodes);
  if (focusedLink) region.querySelector(`a[href="${CSS.escape(focusedLink)}"]`)?.focus();
}

async function refresh() {
  const response = await fetch(location.href, { signal: AbortSignal.timeout(2 * REFRESH_MS) });
  if (!response.ok || response.redirected) throw new Error('The page is not available.');
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const region of document.querySelectorAll('[data-live]')) {
    replaceContent(region, page.querySelector(`[data-live="${region.dataset.live}"]`));
  }
}

// An agent must not mistake a dead page for a quiet night.
const showStale = (isStale) => (document.getElementById('stale').hidden = !isStale);
setInterval(
  () =>
    refresh().then(
      () => showStale(false),
      () => showStale(true),
    ),
  REFRESH_MS,
);
