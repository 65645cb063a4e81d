const tapHandlers = new Set();

// Browsers on phones and pages on plain HTTP have no notifications. The bell's badge works everywhere.
export const notifier = {
  async askPermission() {
    await window.Notification?.requestPermission();
  },

  async show({ title, body, data }) {
    if (window.Notification?.permission !== 'granted') return;
    new window.Notification(title, { body }).onclick = () => {
      window.focus();
      tapHandlers.forEach((handler) => handler(data));
    };
  },

  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
};
