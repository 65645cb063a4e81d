import { createApi } from '@reduxjs/toolkit/query/react';
import { shallowEqual } from 'react-redux';
import { findServer } from '../services/findServer';
import { request, UNREACHABLE } from '../services/http';
import { selectCredentials } from './credentials';
import { offlineChanged, sessionEnded } from './events';

async function baseQuery(config, { dispatch, getState, signal }) {
  const credentials = selectCredentials(getState());
  const askedAt = Date.now();
  const reply = await request(credentials, { ...config, signal });

  // A reply that outlived its session or its server must reach neither the cache nor the next user.
  if (!shallowEqual(selectCredentials(getState()), credentials)) return { error: { status: 401 } };
  // A request that was given up with its screen says nothing about the connection.
  if (signal.aborted) return reply;

  const offline = reply.error?.status === UNREACHABLE;
  if (offline !== getState().activity.offline) dispatch(offlineChanged(offline));
  if (credentials.token && reply.error?.status === 401) dispatch(sessionEnded({ expired: true }));
  return { ...reply, meta: { askedAt, origin: credentials.origin } };
}

/** The Dashboard's sites as a list. A full reply may be followed by more. */
const siteRowsOf = ({ sites, siteCount, today, dayEndsAt }, _meta, { limit }) => ({
  items: sites,
  total: sites.length < limit ? sites.length : siteCount,
  today,
  dayEndsAt,
});

export const stationApi = createApi({
  baseQuery,
  // Screens read their data from lastReplies.js. RTK Query only makes the requests of the screen in view.
  keepUnusedDataFor: 0,
  structuralSharing: false,
  // Only the screen in view is subscribed, so any save simply refreshes that screen and the account.
  tagTypes: ['Shown', 'Account'],
  endpoints(build) {
    const read = (query, options) => build.query({ query, providesTags: ['Shown'], ...options });
    const list = (url, options) => read((params) => ({ url, params }), options);
    const record = (url) => read(({ id }) => ({ url: `${url}/${id}` }));
    const write = (query) => build.mutation({ query, invalidatesTags: ['Shown', 'Account'] });
    const post = (url) => write(({ id, ...data } = {}) => ({ method: 'post', url: url.replace(':id', id), data }));
    const save = (url) =>
      write(({ id, ...data }) => (id ? { method: 'patch', url: `${url}/${id}`, data } : { method: 'post', url, data }));

    return {
      findServer: build.mutation({ queryFn: ({ address }) => findServer(address) }),
      signIn: post('/auth/sign-in'),
      me: list('/me', { providesTags: ['Account'] }),

      dashboard: list('/dashboard'),
      // Every site's row, kept apart so that it never takes the place of the Dashboard's own short reply.
      siteRows: list('/dashboard', { transformResponse: siteRowsOf }),
      sites: list('/sites'),
      dispensers: list('/dispensers'),
      dispenser: record('/dispensers'),
      sendCommand: post('/dispensers/:id/commands'),
      map: list('/map'),
      transactions: list('/transactions'),
      transaction: record('/transactions'),
      grades: list('/grades'),
      alerts: list('/alerts'),
      alert: record('/alerts'),
      mail: list('/me/mail'),
      alertCounts: list('/alerts/counts'),
      acknowledge: post('/alerts/:id/acknowledge'),
      reports: list('/reports'),
      report: record('/reports'),
      createReport: post('/reports'),

      forgotPassword: post('/auth/forgot'),
      redeemCode: post('/auth/redeem'),
      changePassword: post('/me/password'),
      savePreferences: write((data) => ({ method: 'patch', url: '/me', data })),

      site: record('/sites'),
      siteOptions: list('/site-options'),
      saveSite: save('/sites'),
      issueGatewayKey: post('/sites/:id/gateway-key'),
      refusedSales: read(({ id, ...params }) => ({ url: `/sites/${id}/refused-sales`, params })),
      saveDispenser: save('/dispensers'),
      deleteDispenser: build.mutation({ query: ({ id }) => ({ method: 'delete', url: `/dispensers/${id}` }) }),
      users: list('/users'),
      saveUser: save('/users'),
      issueCode: post('/users/:id/code'),
      audit: list('/audit'),
    };
  },
});

export const { endpoints } = stationApi;
