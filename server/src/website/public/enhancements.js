// Optional conveniences. Every page works without this script.
const { document, location, sessionStorage } = globalThis;
const SCROLL_POSITION_KEY = 'scrollPosition';
const LAST_SUBMIT_KEY = 'lastSubmit';
const DOUBLE_CLICK_INTERVAL_MS = 500;
const DOUBLE_CLICK_RADIUS_PX = 4;

/** The second click of a double click can land on the page that the first one has loaded. */
function ignoreRepeatedClick(event) {
  // A click from the keyboard has no position.
  if (event.detail === 0) return;
  const click = { time: Date.now(), x: event.clientX, y: event.clientY };
  const lastSubmit = JSON.parse(sessionStorage.getItem(LAST_SUBMIT_KEY));
  if (
    lastSubmit &&
    Math.abs(click.time - lastSubmit.time) < DOUBLE_CLICK_INTERVAL_MS &&
    Math.hypot(click.x - lastSubmit.x, click.y - lastSubmit.y) <= DOUBLE_CLICK_RADIUS_PX
  ) {
    event.preventDefault();
  } else if (event.target.closest('form[method="post"] button')) {
    sessionStorage.setItem(LAST_SUBMIT_KEY, JSON.stringify(click));
  }
}

function saveScrollPosition({ target: form }) {
  if (form.method !== 'post') return;
  const position = { pathname: location.pathname, top: globalThis.scrollY };
  sessionStorage.setItem(SCROLL_POSITION_KEY, JSON.stringify(position));
}

/** A post redirects to the fragment of its form; this restores the exact offset instead. */
function restoreScrollPosition() {
  const position = JSON.parse(sessionStorage.getItem(SCROLL_POSITION_KEY));
  sessionStorage.removeItem(SCROLL_POSITION_KEY);
  if (position?.pathname !== location.pathname) return;

  globalThis.scrollTo({ top: position.top });
  // The browser scrolls to the fragment after this script; the margin makes that a no-op.
  const target = document.getElementById(location.hash.slice(1));
  target?.style.setProperty('scroll-margin-top', `${target.getBoundingClientRect().top}px`);
}

function selectBrowserTimeZone() {
  const select = document.querySelector('[data-detect-time-zone] [name="timeZone"]');
  if (!select) return;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const option = [...select.options].find(({ value }) => value === timeZone);
  if (option) option.selected = true;
}

function centerCurrentTab() {
  const tab = document.querySelector('.tabs [aria-current]');
  if (!tab) return;
  const tabs = tab.parentElement;
  tabs.scrollLeft = tab.offsetLeft - (tabs.clientWidth - tab.clientWidth) / 2;
}

selectBrowserTimeZone();
centerCurrentTab();
restoreScrollPosition();
document.addEventListener('click', ignoreRepeatedClick);
document.addEventListener('submit', saveScrollPosition);
