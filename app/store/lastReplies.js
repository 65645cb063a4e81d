// The latest reply to each recent query, newest first: `{ key, endpointName, args, data, receivedAt }`.
import { createSlice, isFulfilled, isRejectedWithValue, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { isForbiddenOrNotFound } from '../services/http';
import { restored, sessionEnded } from './events';

// Counted for each endpoint, so that opening many sales never pushes out the dispensers.
const KEPT_PER_ENDPOINT = 8;

// `limit` and `sort` are no part of the key: a list stays on screen while more of it, or another order, loads.
function keyOf(endpointName, { limit, sort, ...filters } = {}) {
  return endpointName + JSON.stringify(filters, Object.keys(filters).sort());
}

/** Today's Dashboard of all sites, which no other reply ever pushes out. */
export const isAlwaysKept = (reply) => reply.key === keyOf('dashboard');

const isQuery = (action) => action.meta.arg.type === 'query';

export const lastReplies = createSlice({
  name: 'lastReplies',
  initialState: [],
  reducers: { repliesDropped: () => [] },
  extraReducers: (builder) =>
    builder
      .addCase(restored, (_, { payload }) => payload.lastReplies ?? [])
      .addCase(sessionEnded, () => [])
      .addMatcher(
        (action) => isFulfilled(action) && isQuery(action),
        (state, { payload, meta }) => {
          const { endpointName, originalArgs: args = {} } = meta.arg;
          const key = keyOf(endpointName, args);
          const previous = original(state).find((reply) => reply.key === key);
          const others = original(state).filter((reply) => reply !== previous);
          const rivals = others.filter((reply) => reply.endpointName === endpointName && !isAlwaysKept(reply));
          return [
            {
              key,
              endpointName,
              args,
              // What has not changed keeps its identity, so that its rows are not drawn again.
              data: copyWithStructuralSharing(previous?.data, payload),
              // A reply may wait hours for a suspended app. Only the time of asking is never later than its data.
              receivedAt: meta.baseQueryMeta.askedAt,
            },
            ...others.filter((reply) => reply !== rivals[KEPT_PER_ENDPOINT - 1]),
          ];
        },
      )
      .addMatcher(
        (action) => isRejectedWithValue(action) && isQuery(action) && isForbiddenOrNotFound(action.payload),
        (state, { meta: { arg } }) => state.filter(({ key }) => key !== keyOf(arg.endpointName, arg.originalArgs)),
      ),
});

export const { repliesDropped } = lastReplies.actions;

export function selectLastReply(state, endpointName, args) {
  const key = keyOf(endpointName, args);
  return state.lastReplies.find((reply) => reply.key === key);
}
