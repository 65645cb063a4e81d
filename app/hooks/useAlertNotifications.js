import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { filtersFrom } from '../navigation/filterParams';
import { backgroundTask } from '../services/backgroundTask';
import { notifier } from '../services/notifier';
import { listenForAlerts } from '../store/alertFeed';
import { SIGNED_OUT } from '../utils/alertNotification';
import { useNavigateTo } from './useNavigateTo';

// A hidden browser tab keeps running. A phone suspends the app, so the background task takes over.
const selectMayListen = (state) => Platform.OS === 'web' || state.activity.foreground;

/** Sets up notifications for the signed-in user, and follows their taps. */
export function useAlertNotifications() {
  const store = useStore();
  const navigateTo = useNavigateTo();
  const token = useSelector((state) => state.session.token);
  const mayListen = useSelector(selectMayListen);

  useEffect(() => {
    notifier.dismiss(SIGNED_OUT.id);
    notifier.askPermission();
    backgroundTask.start();
  }, []);

  useEffect(
    () =>
      notifier.onTap(({ dispenserId, ...params }) =>
        dispenserId ? navigateTo.dispenser(dispenserId) : navigateTo.alerts(filtersFrom(params)),
      ),
    [navigateTo],
  );

  useEffect(() => (token && mayListen ? listenForAlerts(store) : undefined), [store, token, mayListen]);
}
