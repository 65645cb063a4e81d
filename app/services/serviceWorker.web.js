const UPDATE_CHECK_MS = 5 * 60_000;
const TYPING_WAIT_MS = 2000;

const holdsTypedText = () =>
  [...document.querySelectorAll('input:not([type=checkbox]), textarea')].some(({ value }) => value);

function reloadUnlessTyping() {
  if (holdsTypedText()) setTimeout(reloadUnlessTyping, TYPING_WAIT_MS);
  else window.location.reload();
}

/** Lets the app open offline, and moves it to a new release as soon as the server has one. */
export async function startServiceWorker() {
  const workers = navigator.serviceWorker;
  if (!workers || process.env.NODE_ENV !== 'production') return;

  let controlled = Boolean(workers.controller);
  workers.addEventListener('controllerchange', () => {
    if (controlled) reloadUnlessTyping();
    controlled = true;
  });

  // These fail while offline, and are tried again at the next check.
  const check = () =>
    workers
      .register('/sw.js')
      .then((registration) => registration.update())
      .catch(() => {});
  document.addEventListener('visibilitychange', check);
  window.addEventListener('online', check);
  setInterval(check, UPDATE_CHECK_MS);
  await check();
}
