// The signed-in user and what is remembered for them. All of it goes when the session ends.
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { isForbiddenOrNotFound, request } from '../services/http';
import { endpoints } from './endpoints';
import { restored, sessionEnded } from './events';

const SKEW_TOLERANCE_MS = 5000;

const signedOut = {
  token: null,
  user: null,
  expired: false,
  dashboardSite: null,
  siteSort: 'attention',
  feedCursor: null,
  // How far the server's clock is ahead of the phone's.
  clockSkew: 0,
};

export const session = createSlice({
  name: 'session',
  initialState: signedOut,
  reducers: {
    dashboardSiteChosen(state, { payload: site }) {
      state.dashboardSite = site && { id: site.id, name: site.name };
    },
    siteSortChosen(state, { payload }) {
      state.siteSort = payload;
    },
    feedAdvanced(state, { payload }) {
      state.feedCursor = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(restored, (_, { payload }) => ({ ...signedOut, ...payload.session }))
      .addCase(sessionEnded, (_, { payload }) => ({ ...signedOut, ...payload }))
      .addMatcher(endpoints.signIn.matchFulfilled, (_, { payload: { token, user } }) => ({ ...signedOut, token, user }))
      .addMatcher(
        isAnyOf(endpoints.me.matchFulfilled, endpoints.savePreferences.matchFulfilled),
        (state, { payload }) => {
          state.user = payload;
        },
      )
      .addMatcher(endpoints.dashboard.matchFulfilled, (state, { payload, meta }) => {
        const skew = Date.parse(payload.generatedAt) - meta.fulfilledTimeStamp;
        if (Math.abs(skew - state.clockSkew) > SKEW_TOLERANCE_MS) state.clockSkew = skew;

        const [site] = payload.sites;
        if (site && site.id === state.dashboardSite?.id) state.dashboardSite.name = site.name;
      })
      .addMatcher(endpoints.dashboard.matchRejected, (state, { payload, meta }) => {
        if (isForbiddenOrNotFound(payload) && meta.arg.originalArgs.siteId === state.dashboardSite?.id)
          state.dashboardSite = null;
      }),
});

export const { dashboardSiteChosen, siteSortChosen, feedAdvanced } = session.actions;

export const selectUser = (state) => state.session.user;
export const selectIsAdmin = (state) => state.session.user?.role === 'admin';

/** Clears the phone at once, so that signing out works offline too, and ends the token on the server. */
export const signOut = () => (dispatch, getState) => {
  request(getState().session.token, { method: 'post', url: '/auth/sign-out' });
  dispatch(sessionEnded());
};
