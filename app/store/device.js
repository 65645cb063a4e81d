// What belongs to this install and outlasts a sign-out.
import { createSlice, nanoid } from '@reduxjs/toolkit';
import { endpoints } from './endpoints';
import { restored } from './events';

export const device = createSlice({
  name: 'device',
  initialState: () => ({ theme: 'system', installId: nanoid() }),
  reducers: {
    themeChosen(state, { payload }) {
      state.theme = payload;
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
