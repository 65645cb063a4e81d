// Browsers on phones show notifications only through a service worker, whose side is public/notificationTaps.js.
// Where there is none, as under `expo start`, the page shows them itself.
const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'blocked' };

const tapHandlers = new Set();
const shownByPage = new Set();

const tapped = (data) => tapHandlers.forEach((handler) => handler(data));

navigator.serviceWorker?.addEventListener('message', ({ data }) => data.tapped && tapped(data.tapped));

async function activeWorker() {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active && registration;
}

function showFromPage(title, options) {
  const notification = new Notification(title, options);
  shownByPage.add(notification);
  notification.onclose = () => shownByPage.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapped(options.data);
  };
}

async function inTray() {
  if ((await notifier.permission()) !== 'granted') return [];
  return [...shownByPage, ...((await (await activeWorker())?.getNotifications()) ?? [])];
}

export const notifier = {
  /** As on a phone, or `insecure` on plain HTTP, or `unsupported`, as on an iPhone outside its home screen. */
  async permission() {
    if (!window.isSecureContext) return 'insecure';
    return PERMISSIONS[window.Notification?.permission] ?? 'unsupported';
  },

  async askPermission() {
    await window.Notification?.requestPermission();
  },

  /** The `id` is the same in every tab, so several tabs make one notification. */
  async show({ id, title, body, data }) {
    if ((await this.permission()) !== 'granted') return;
    const options = { tag: id, body, data };
    const worker = await activeWorker();
    if (worker) await worker.showNotification(title, options);
    else showFromPage(title, options);
  },

  dismiss: async (id) => (await inTray()).find(({ tag }) => tag === id)?.close(),

  dismissAll: async () => (await inTray()).forEach((notification) => notification.close()),

  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
};
