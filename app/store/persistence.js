// Keeps the store on the phone across restarts: the token in the keychain, the rest in AsyncStorage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenStorage } from '../services/tokenStorage';
import { restored } from './events';

// Android reads back about 2 MB a value, and a character takes up to 3 bytes.
export const MAX_CACHE_CHARACTERS = 600_000;

/** The replies as a JSON array: the newest Dashboard first, then as many of the newest as fit. */
function boundedJson(replies) {
  const dashboard = replies.find((reply) => reply.endpointName === 'dashboard');
  let room = MAX_CACHE_CHARACTERS;
  const kept = [];
  for (const reply of new Set(dashboard ? [dashboard, ...replies] : replies)) {
    const json = JSON.stringify(reply);
    if (json.length + 2 > room) continue;
    room -= json.length + 1;
    kept.push(json);
  }
  return `[${kept.join(',')}]`;
}

const TO_JSON = {
  device: JSON.stringify,
  session: ({ token, ...rest }) => JSON.stringify(rest),
  lastReplies: boundedJson,
};

// The server holds everything, so storage that is full or unreadable costs only a sign-in or a reload.
const carryOn = (error) => console.warn(`Phone storage failed: ${error.message}`);

const readSlice = (name) => AsyncStorage.getItem(name).then(JSON.parse).catch(carryOn);

function saveChanges(before, after) {
  const { token } = after.session;
  if (token !== before.session.token) (token ? tokenStorage.write(token) : tokenStorage.clear()).catch(carryOn);
  for (const [name, toJson] of Object.entries(TO_JSON)) {
    if (after[name] !== before[name]) AsyncStorage.setItem(name, toJson(after[name])).catch(carryOn);
  }
}

/** Fills the store from the phone's storage, then writes each change back. */
export async function persistStore(store) {
  const [token, device, session, lastReplies] = await Promise.all([
    tokenStorage.read().catch(carryOn),
    ...Object.keys(TO_JSON).map(readSlice),
  ]);

  let saved = store.getState();
  store.subscribe(() => {
    saveChanges(saved, store.getState());
    saved = store.getState();
  });
  store.dispatch(
    restored(token && session?.user ? { device, session: { ...session, token }, lastReplies } : { device }),
  );
}
