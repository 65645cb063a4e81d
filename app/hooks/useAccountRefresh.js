import { useSelector } from 'react-redux';
import { selectShouldPoll } from '../store/activity';
import { endpoints } from '../store/endpoints';

/** Reads the user's role and permissions again when the caller opens, and each time the app returns to the front. */
export function useAccountRefresh() {
  const shouldPoll = useSelector(selectShouldPoll);
  endpoints.me.useQuerySubscription(undefined, {
    skip: !shouldPoll,
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
  });
}
