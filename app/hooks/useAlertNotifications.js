import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { notifier } from '../services/notifier';
import { PushChannel } from '../services/PushChannel';
import { selectShouldPoll } from '../store/activity';
import { stationApi } from '../store/endpoints';
import { feedAdvanced } from '../store/session';
import { notificationFor } from '../utils/alertNotification';
import { useNavigateTo } from './useNavigateTo';

/** While the app is on screen, turns new alerts into notifications and refreshes the screen in view. */
export function useAlertNotifications() {
  const store = useStore();
  const navigateTo = useNavigateTo();
  const shouldPoll = useSelector(selectShouldPoll);

  useEffect(() => {
    notifier.askPermission();
  }, []);

  useEffect(
    () => notifier.onTap((data) => (data?.dispenserId ? navigateTo.dispenser(data.dispenserId) : navigateTo.alerts())),
    [navigateTo],
  );

  useEffect(() => {
    if (!shouldPoll) return undefined;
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
  }, [store, shouldPoll]);
}
