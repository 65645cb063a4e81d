const tapHandlers = new Set();
const shown = new Set();

// Browsers on phones and pages on plain HTTP have no notifications. The bell's badge works everywhere.
export const notifier = {
  async askPermission() {
    await window.Notification?.requestPermission();
  },

  async show({ title, body, data }) {
    if (window.Notification?.permission !== 'granted') return;
    const notification = new window.Notification(title, { body });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      tapHandlers.forEach((handler) => handler(data));
    };
  },

  dismissAll: () => shown.forEach((notification) => notification.close()),

  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
};
