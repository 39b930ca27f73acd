// Polls the page and updates its `data-live` regions.
const REFRESH_INTERVAL_MS = 4000;

// A form inside a live region must be in a <details>, so that its typed text and focus are kept.
const hasFormInUse = (region) => region.querySelector('details[open], details:focus-within') !== null;

function replaceContent(region, freshRegion) {
  if (!freshRegion || hasFormInUse(region) || freshRegion.innerHTML === region.innerHTML) return;
  const focusedHref = region.contains(document.activeElement) && document.activeElement.getAttribute('href');
  region.replaceChildren(...freshRegion.childNodes);
  if (focusedHref)
    region.querySelector(`a[href="${CSS.escape(focusedHref)}"]`)?.focus({ preventScroll: true });
}

async function refreshRegions() {
  const response = await fetch(document.body.dataset.refreshUrl, {
    headers: { 'Live-Refresh': 'true' },
    signal: AbortSignal.timeout(2 * REFRESH_INTERVAL_MS),
  });
  if (!response.ok || response.redirected)
    throw new Error(`Refresh failed: status ${response.status} from ${response.url}`);
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  document.title = page.title;
  for (const region of document.querySelectorAll('[data-live]')) {
    replaceContent(region, page.querySelector(`[data-live="${region.dataset.live}"]`));
  }
}

const setStale = (isStale) => (document.getElementById('stale').hidden = !isStale);
setInterval(
  () =>
    refreshRegions().then(
      () => setStale(false),
      () => setStale(true),
    ),
  REFRESH_INTERVAL_MS,
);
