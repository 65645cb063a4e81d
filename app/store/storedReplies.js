// The last replies in AsyncStorage. Each has its own key, so a refresh writes only the reply that it brought.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { version } from '../../package.json';
import { isAlwaysKept } from './lastReplies';

// Android holds 6 MB in all and reads back about 2 MB a value. A character takes up to 3 bytes.
export const MAX_CACHE_CHARACTERS = 1_500_000;
const MAX_REPLY_CHARACTERS = 600_000;

// Screens can read only this version's replies, so the version is in the key.
const ANY_VERSION = 'lastReplies';
const THIS_VERSION = `${ANY_VERSION}/${version}/`;

const storageKey = (reply) => THIS_VERSION + reply.key;

/** This version's replies, newest first. Those of another version, and any that cannot be read, are deleted. */
export async function readReplies() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ANY_VERSION));
  const replies = await Promise.all(
    keys.map(
      (key) =>
        key.startsWith(THIS_VERSION) &&
        AsyncStorage.getItem(key)
          .then(JSON.parse)
          .catch(() => null),
    ),
  );
  await Promise.all(keys.map((key, index) => replies[index] || AsyncStorage.removeItem(key)));
  return replies.filter(Boolean).sort((a, b) => b.receivedAt - a.receivedAt);
}

const lengths = new WeakMap();

function lengthOf(reply) {
  if (!lengths.has(reply)) lengths.set(reply, JSON.stringify(reply).length);
  return lengths.get(reply);
}

function thoseThatFit(replies) {
  let room = MAX_CACHE_CHARACTERS;
  const kept = [];
  for (const reply of new Set([...replies.filter(isAlwaysKept), ...replies])) {
    if (lengthOf(reply) > Math.min(room, MAX_REPLY_CHARACTERS)) continue;
    room -= lengthOf(reply);
    kept.push(reply);
  }
  return kept;
}

/** Brings what is stored from the replies `before` to those `after`. */
export function saveReplies(before, after) {
  const [stored, wanted] = [before, after].map(thoseThatFit);
  const wantedKeys = new Set(wanted.map(storageKey));
  const gone = stored.map(storageKey).filter((key) => !wantedKeys.has(key));
  const fresh = wanted.filter((reply) => !stored.includes(reply));
  return Promise.all([
    ...gone.map((key) => AsyncStorage.removeItem(key)),
    ...fresh.map((reply) => AsyncStorage.setItem(storageKey(reply), JSON.stringify(reply))),
  ]);
}
