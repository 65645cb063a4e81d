// What belongs to this install and outlasts a sign-out.
import { createSlice, nanoid } from '@reduxjs/toolkit';
import { selectServerOrigin } from './credentials';
import { endpoints } from './endpoints';
import { restored, sessionEnded } from './events';

export const device = createSlice({
  name: 'device',
  initialState: () => ({ theme: 'system', installId: nanoid(), serverOrigin: null }),
  reducers: {
    themeChosen(state, { payload }) {
      state.theme = payload;
    },
    serverChosen(state, { payload }) {
      state.serverOrigin = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(restored, (state, { payload }) => ({ ...state, ...payload.device }))
      .addMatcher(endpoints.signIn.matchFulfilled, (state, { payload }) => {
        state.theme = payload.user.theme;
      }),
});

export const { themeChosen } = device.actions;

/** Moves to the server at `origin`, leaving nothing of the last one on the phone. */
export const chooseServer = (origin) => (dispatch, getState) => {
  if (origin !== selectServerOrigin(getState())) dispatch(sessionEnded());
  dispatch(device.actions.serverChosen(origin));
};
