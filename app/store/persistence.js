// Keeps the store on the phone across restarts: the token in the keychain, the rest in AsyncStorage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenStorage } from '../services/tokenStorage';
import { selectServerOrigin } from './credentials';
import { restored } from './events';
import { readReplies, saveReplies } from './storedReplies';

// The server holds everything, so storage that is full or unreadable costs only a sign-in or a reload.
const carryOn = (error) => console.warn(`Phone storage failed: ${error.message}`);

const readSlice = (name) => AsyncStorage.getItem(name).then(JSON.parse).catch(carryOn);

/** Starts a write for each part that has changed, and gives their promises. */
function saveChanges(before, after) {
  const { token, ...session } = after.session;
  return [
    token !== before.session.token && (token ? tokenStorage.write(token) : tokenStorage.clear()),
    after.session !== before.session && AsyncStorage.setItem('session', JSON.stringify(session)),
    after.device !== before.device && AsyncStorage.setItem('device', JSON.stringify(after.device)),
    after.lastReplies !== before.lastReplies && saveReplies(before.lastReplies, after.lastReplies),
  ].filter(Boolean);
}

/** All that was stored if its session is whole and is with this build's server, or else only the device's part. */
function usablePart({ device, session, lastReplies }) {
  const origin = selectServerOrigin({ device });
  // Version 0.1.0 stored no origin: its server was always the build's own.
  const sameServer = origin && origin === (session.origin ?? origin);
  return session.token && session.user && sameServer
    ? { device, session: { ...session, origin }, lastReplies }
    : { device, session: { expired: Boolean(session.expired) } };
}

export function persistence(store) {
  let writing = Promise.resolve();

  function saveFrom(stored) {
    let saved = stored;
    store.subscribe(() => {
      const writes = saveChanges(saved, store.getState()).map((write) => write.catch(carryOn));
      saved = store.getState();
      if (writes.length > 0) writing = writing.then(() => Promise.all(writes));
    });
  }

  return {
    /** Fills the store from the phone's storage, unless that is done already. From then on each change is written back. */
    async restore() {
      if (store.getState().activity.ready) return;
      const [token, device, session, lastReplies = []] = await Promise.all([
        tokenStorage.read().catch(carryOn),
        readSlice('device'),
        readSlice('session'),
        readReplies().catch(carryOn),
      ]);
      const { ready, foreground } = store.getState().activity;
      // A locked phone may refuse the keychain to an app started in the background. The session is still there.
      if (ready || (token === undefined && !foreground)) return;

      const stored = { device, session: { ...session, token }, lastReplies };
      saveFrom(stored);
      store.dispatch(restored(usablePart(stored)));
    },

    /** Resolves once every change so far is in storage. */
    saved: () => writing,
  };
}
