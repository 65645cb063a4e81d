import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { isForbiddenOrNotFound } from '../services/http';
import { selectShouldPoll } from '../store/activity';
import { selectLastReply } from '../store/lastReplies';

export const REFRESH_MS = 5000;

/** The option for data that need not be followed, such as a list to choose from. */
export const ONCE = { everyMs: 0 };

/**
 * How every screen reads the server. It asks on coming into view and then every 5 s, only while the screen is focused
 * and the app in the foreground. `data` is always for these `args`: the fresh reply, else the last one on the phone.
 */
export function useLiveQuery(endpoint, args, { everyMs = REFRESH_MS } = {}) {
  const shouldPoll = useSelector(selectShouldPoll);
  const offline = useSelector((state) => state.activity.offline);
  const inView = useIsFocused() && shouldPoll;

  const { refetch } = endpoint.useQuerySubscription(args, {
    skip: !inView,
    pollingInterval: everyMs,
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
  });
  const { currentData, fulfilledTimeStamp, error, isFetching } = endpoint.useQueryState(args);
  const last = useSelector((state) => selectLastReply(state, endpoint.name, args));

  return {
    data: isForbiddenOrNotFound(error) ? undefined : (currentData ?? last?.data),
    receivedAt: fulfilledTimeStamp ?? last?.receivedAt,
    error,
    offline,
    fetching: isFetching,
    refresh: async () => inView && refetch(),
  };
}
