import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { notifier } from '../services/notifier';
import { removeReportFiles } from '../services/reportFile';
import { activity } from './activity';
import { device } from './device';
import { stationApi } from './endpoints';
import { sessionEnded } from './events';
import { lastReplies } from './lastReplies';
import { persistence } from './persistence';
import { session } from './session';

/** The app's store, with `restore()` and `saved()` from persistence.js. */
export function createStore() {
  const listener = createListenerMiddleware();
  listener.startListening({
    actionCreator: sessionEnded,
    effect(_, { dispatch }) {
      dispatch(stationApi.util.resetApiState());
      removeReportFiles();
      notifier.dismissAll();
    },
  });

  const store = configureStore({
    reducer: {
      activity: activity.reducer,
      device: device.reducer,
      session: session.reducer,
      lastReplies: lastReplies.reducer,
      [stationApi.reducerPath]: stationApi.reducer,
    },
    // The development checks walk the whole state on every action, which a large fleet makes too slow.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(listener.middleware, stationApi.middleware),
    devTools: false,
  });
  return { ...store, ...persistence(store) };
}
