import { createSelector } from '@reduxjs/toolkit';
import { builtInOrigin, developmentOrigin } from '../services/serverAddress';

/** The server to sign in to, or undefined until the user has named one. */
export const selectServerOrigin = ({ device }) => builtInOrigin() ?? device?.serverOrigin ?? developmentOrigin();

/** What `request` takes: the session's token with the server that gave it, or else just the server to sign in to. */
export const selectCredentials = createSelector(
  (state) => state.session.origin ?? selectServerOrigin(state),
  (state) => state.session.token,
  (origin, token) => ({ origin, token }),
);
