// Runs in the service worker. A tapped notification goes to the open app, or else opens the app at its screen.
async function follow(data) {
  const [app] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (app) {
    app.postMessage({ tapped: data });
    return app.focus();
  }
  const { dispenserId } = data;
  return self.clients.openWindow(dispenserId ? `/dispensers/${dispenserId}` : `/alerts?${new URLSearchParams(data)}`);
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(follow(event.notification.data));
});
