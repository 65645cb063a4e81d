// How the app is running right now. None of it is stored.
import { createSlice } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { isInForeground, watchConnection, watchForeground } from '../services/deviceEvents';
import { offlineChanged, restored } from './events';

export const activity = createSlice({
  name: 'activity',
  initialState: () => ({ ready: false, foreground: isInForeground(), offline: false }),
  reducers: {
    foregroundChanged: (state, { payload }) => ({ ...state, foreground: payload }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(restored, (state) => ({ ...state, ready: true }))
      .addCase(offlineChanged, (state, { payload }) => ({ ...state, offline: payload })),
});

/** Keeps the slice in step with the phone, until the returned function is called. */
export function listenToDevice({ dispatch }) {
  // Losing the network means offline. Only an answer from the server means online again.
  const stopConnection = setupListeners(dispatch, (_, { onOnline }) =>
    watchConnection((connected) => dispatch(connected ? onOnline() : offlineChanged(true))),
  );
  const stopForeground = watchForeground((foreground) => dispatch(activity.actions.foregroundChanged(foreground)));
  return () => {
    stopConnection();
    stopForeground();
  };
}

/** True while someone is signed in and looking. At any other time the app asks the server nothing. */
export const selectShouldPoll = (state) => state.activity.foreground && Boolean(state.session.token);
