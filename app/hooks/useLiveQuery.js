import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { isForbiddenOrNotFound } from '../services/http';
import { selectShouldPoll } from '../store/activity';
import { selectLastReply } from '../store/lastReplies';
import { useOlderThan } from './useOlderThan';

export const REFRESH_MS = 5000;

/** The option for data that need not be followed, such as a list to choose from. */
export const ONCE = { everyMs: 0 };

const requestState = ({ currentData, error, isFetching }) => ({
  replied: currentData !== undefined,
  error,
  isFetching,
});

/** What `fallback` makes of the phone's replies. It follows them only while `needed`, so hidden screens do no work. */
function useFallback(fallback, args, needed) {
  const replies = useSelector(
    (state) => state.lastReplies,
    (before, after) => before === after || !(fallback && needed),
  );
  const argsJson = JSON.stringify(args);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `fallback` and `args` are made anew on each render.
  return useMemo(() => fallback?.(replies, args), [replies, argsJson]);
}

/**
 * How every screen reads the server. It asks on coming into view and then every 5 s, only while the screen is focused
 * and the app in the foreground.
 *
 * Until the server has `answered`, `data` is the newer of the last reply to these `args` and what
 * `fallback(replies, args)` builds from all replies on the phone: `{ data, receivedAt }`, with `oldestAt` if some of it
 * is older than that. `stale` says that `data` is older than two refreshes.
 */
export function useLiveQuery(endpoint, args, { everyMs = REFRESH_MS, fallback, skip = false } = {}) {
  const shouldPoll = useSelector(selectShouldPoll);
  const offline = useSelector((state) => state.activity.offline);
  const inView = useIsFocused() && shouldPoll && !skip;

  const { refetch } = endpoint.useQuerySubscription(args, {
    skip: !inView,
    pollingInterval: everyMs,
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
  });
  const { replied, error, isFetching } = endpoint.useQueryState(args, { selectFromResult: requestState });
  const own = useSelector((state) => selectLastReply(state, endpoint.name, args));
  const answered = replied && Boolean(own);

  const built = useFallback(fallback, args, inView && !answered);
  const newest = !built || answered || own?.receivedAt >= built.receivedAt ? own : built;
  const shown = isForbiddenOrNotFound(error) ? undefined : newest;
  const receivedAt = shown?.oldestAt ?? shown?.receivedAt;
  const old = useOlderThan(receivedAt, 2 * Math.max(everyMs, REFRESH_MS));

  return {
    data: shown?.data,
    dataArgs: shown?.args,
    receivedAt,
    answered,
    stale: old && !(answered && everyMs === ONCE.everyMs),
    error,
    offline,
    fetching: isFetching,
    refresh: async () => inView && refetch(),
  };
}
