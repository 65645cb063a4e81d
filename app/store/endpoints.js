import { createApi } from '@reduxjs/toolkit/query/react';
import { request, UNREACHABLE } from '../services/http';
import { offlineChanged, sessionEnded } from './events';

async function baseQuery(config, { dispatch, getState, signal }) {
  const { token } = getState().session;
  const reply = await request(token, { ...config, signal });

  // A reply that outlived its session must reach neither the cache nor the next user.
  if (getState().session.token !== token) return { error: { status: 401 } };

  const offline = reply.error?.status === UNREACHABLE;
  if (offline !== getState().activity.offline) dispatch(offlineChanged(offline));
  if (token && reply.error?.status === 401) dispatch(sessionEnded({ expired: true }));
  return reply;
}

// A live gateway's last call changes with every reading and is not shown. Left in, it would redraw every site's row.
const withoutLiveCallTimes = (reading) => ({
  ...reading,
  sites: reading.sites.map((site) => (site.gateway === 'live' ? { ...site, lastGatewayAt: null } : site)),
});

export const stationApi = createApi({
  baseQuery,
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
      signIn: post('/auth/sign-in'),
      me: list('/me', { providesTags: ['Account'] }),

      dashboard: list('/dashboard', { transformResponse: withoutLiveCallTimes }),
      sites: list('/sites'),
      dispensers: list('/dispensers'),
      dispenser: record('/dispensers'),
      sendCommand: post('/dispensers/:id/commands'),
      map: list('/map'),
      transactions: list('/transactions'),
      transaction: record('/transactions'),
      grades: list('/grades'),
      alerts: list('/alerts'),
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
      refusedSales: read(({ id, page }) => ({ url: `/sites/${id}/refused-sales`, params: { page } })),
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
