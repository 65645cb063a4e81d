import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { stationApi } from '../services/endpoints';
import { notifier } from '../services/notifier';
import { PushChannel } from '../services/PushChannel';
import { selectWatching } from '../store/activity';
import { feedAdvanced } from '../store/session';
import { notificationFor } from '../utils/alertNotification';
import { useOpen } from './useOpen';

/** While the app is on screen, turns new alerts into notifications and refreshes the screen in view. */
export function useAlertNotifications() {
  const store = useStore();
  const open = useOpen();
  const watching = useSelector(selectWatching);

  useEffect(() => {
    notifier.askPermission();
  }, []);

  useEffect(
    () => notifier.onTap((data) => (data?.dispenserId ? open.dispenser(data.dispenserId) : open.alerts())),
    [open],
  );

  useEffect(() => {
    if (!watching) return undefined;
    const { device, session } = store.getState();
    const channel = new PushChannel(session.token);
    const listening = new AbortController();

    channel.register(device.installId);
    channel.onAlert((alerts) => {
      const notification = notificationFor(alerts, store.getState().session.user.alertPrefs);
      if (notification) notifier.show(notification);
      store.dispatch(stationApi.util.invalidateTags(['Shown']));
    });
    channel.listen({
      cursor: session.feedCursor,
      onCursor: (cursor) => store.dispatch(feedAdvanced(cursor)),
      signal: listening.signal,
    });
    return () => listening.abort();
  }, [store, watching]);
}
