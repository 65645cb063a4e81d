// The signed-in user and what is remembered for them. All of it goes when the session ends.
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { isForbiddenOrNotFound, request } from '../services/http';
import { selectCredentials } from './credentials';
import { endpoints } from './endpoints';
import { restored, sessionEnded } from './events';

const SKEW_TOLERANCE_MS = 5000;

const signedOut = {
  token: null,
  // The server that gave the token.
  origin: null,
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
      .addMatcher(endpoints.signIn.matchFulfilled, (_, { payload: { token, user }, meta }) => ({
        ...signedOut,
        token,
        user,
        origin: meta.baseQueryMeta.origin,
      }))
      .addMatcher(
        isAnyOf(endpoints.me.matchFulfilled, endpoints.savePreferences.matchFulfilled),
        (state, { payload }) => {
          state.user = payload;
        },
      )
      .addMatcher(endpoints.dashboard.matchFulfilled, (state, { payload, meta }) => {
        // The server read its clock at some moment of the round trip, which lasts hours if the app is suspended in it.
        // So the skew moves only as far as it must for that to be true.
        const serverTime = Date.parse(payload.generatedAt);
        const [least, most] = [serverTime - meta.fulfilledTimeStamp, serverTime - meta.baseQueryMeta.askedAt];
        const skew = Math.min(Math.max(state.clockSkew, least), most);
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
  request(selectCredentials(getState()), { method: 'post', url: '/auth/sign-out' });
  dispatch(sessionEnded());
};
