// Turns the server's alert feed into notifications. None of it needs a screen.
import { backgroundTask } from '../services/backgroundTask';
import { notifier } from '../services/notifier';
import { PushChannel } from '../services/PushChannel';
import { notificationFor, SIGNED_OUT } from '../utils/alertNotification';
import { selectCredentials } from './credentials';
import { stationApi } from './endpoints';
import { sessionEnded } from './events';
import { feedAdvanced } from './session';

/** Calls `read` with a channel for the present session, and gives its error. A 401 ends the session. */
async function readFeed({ dispatch, getState, subscribe }, reading, read) {
  const credentials = selectCredentials(getState());
  const sameSession = () => getState().session.token === credentials.token;
  const channel = new PushChannel({
    credentials,
    signal: reading.signal,
    cursor: {
      get: () => getState().session.feedCursor,
      set: (cursor) => sameSession() && dispatch(feedAdvanced(cursor)),
    },
  });
  channel.onAlert(async (burst) => {
    dispatch(stationApi.util.invalidateTags(['Shown']));
    const notification = notificationFor(burst, getState().session.user.alertPrefs);
    if (notification) await notifier.show(notification);
  });

  const unsubscribe = subscribe(() => sameSession() || reading.abort());
  const error = await read(channel).finally(unsubscribe);

  if (error?.status === 401 && sameSession()) {
    dispatch(sessionEnded({ expired: true }));
    // Someone who is not looking would take the quiet that follows for good news.
    if (!getState().activity.foreground) await notifier.dismissAll().then(() => notifier.show(SIGNED_OUT));
  }
  return error;
}

/** Tells of each alert as it is raised, until the returned function is called. */
export function listenForAlerts(store) {
  const listening = new AbortController();
  readFeed(store, listening, (channel) => {
    channel.register(store.getState().device.installId);
    return channel.listen();
  });
  return () => listening.abort();
}

/** The background task: tells of the alerts since the last reading. Gives false if it could not. */
export async function checkForAlerts(store) {
  await store.restore();
  const { activity, session } = store.getState();
  if (!activity.ready) return false;
  if (!session.token) return backgroundTask.stop().then(() => true);

  const error = await readFeed(store, new AbortController(), (channel) => channel.check());
  // The system may end the process as soon as the task returns.
  await store.saved();
  return !error;
}
