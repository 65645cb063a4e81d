// How the app is running right now. None of it is stored.
import { createSlice } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { isInForeground, watchConnection, watchForeground } from '../services/deviceEvents';
import { offlineChanged, restored, sessionEnded } from './events';

// Someone who comes back after longer than this is opening the app afresh, and it opens on today.
const SHORT_ABSENCE_MS = 5 * 60_000;

export const activity = createSlice({
  name: 'activity',
  initialState: () => ({ ready: false, foreground: isInForeground(), offline: false }),
  reducers: {
    foregroundChanged(state, { payload: { foreground, at } }) {
      if (foreground === state.foreground) return;
      if (foreground && at - state.leftAt > SHORT_ABSENCE_MS) state.dashboardDate = undefined;
      Object.assign(state, { foreground, leftAt: at });
    },
    dashboardDateChosen: (state, { payload }) => ({ ...state, dashboardDate: payload }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(restored, (state) => ({ ...state, ready: true }))
      .addCase(sessionEnded, (state) => ({ ...state, dashboardDate: undefined }))
      .addCase(offlineChanged, (state, { payload }) => ({ ...state, offline: payload })),
});

export const { dashboardDateChosen } = activity.actions;

/** Keeps the slice in step with the phone, until the returned function is called. */
export function listenToDevice({ dispatch }) {
  // Losing the network means offline. Only an answer from the server means online again.
  const stopConnection = setupListeners(dispatch, (_, { onOnline }) =>
    watchConnection((connected) => dispatch(connected ? onOnline() : offlineChanged(true))),
  );
  const stopForeground = watchForeground((foreground) =>
    dispatch(activity.actions.foregroundChanged({ foreground, at: Date.now() })),
  );
  return () => {
    stopConnection();
    stopForeground();
  };
}

/** True while someone is signed in and looking. At any other time the app asks the server nothing. */
export const selectShouldPoll = (state) => state.activity.foreground && Boolean(state.session.token);
