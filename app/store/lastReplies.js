// The latest reply to each recent query, newest first. A screen shows it until the server gives a new one.
import { createSlice, isFulfilled, isRejectedWithValue, original } from '@reduxjs/toolkit';
import { isForbiddenOrNotFound } from '../services/http';
import { restored, sessionEnded } from './events';

// Counted for each endpoint, so that opening many sales never pushes the Dashboard out.
const KEPT_PER_ENDPOINT = 8;

// `limit` is no part of the key: a list stays on screen while more of it loads.
function keyOf(endpointName, { limit, ...filters } = {}) {
  return `${endpointName}${JSON.stringify(filters)}`;
}

const isQuery = (action) => action.meta.arg.type === 'query';

export const lastReplies = createSlice({
  name: 'lastReplies',
  initialState: [],
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(restored, (_, { payload }) => payload.lastReplies ?? [])
      .addCase(sessionEnded, () => [])
      .addMatcher(
        (action) => isFulfilled(action) && isQuery(action),
        (state, { payload, meta }) => {
          const { endpointName, originalArgs } = meta.arg;
          const key = keyOf(endpointName, originalArgs);
          const others = original(state).filter((reply) => reply.key !== key);
          const oldest = others.filter((reply) => reply.endpointName === endpointName)[KEPT_PER_ENDPOINT - 1];
          return [
            { key, endpointName, data: payload, receivedAt: meta.fulfilledTimeStamp },
            ...others.filter((reply) => reply !== oldest),
          ];
        },
      )
      .addMatcher(
        (action) => isRejectedWithValue(action) && isQuery(action) && isForbiddenOrNotFound(action.payload),
        (state, { meta: { arg } }) => state.filter(({ key }) => key !== keyOf(arg.endpointName, arg.originalArgs)),
      ),
});

export function selectLastReply(state, endpointName, args) {
  const key = keyOf(endpointName, args);
  return state.lastReplies.find((reply) => reply.key === key);
}
