import { useSelector } from 'react-redux';
import { endpoints } from '../services/endpoints';
import { selectWatching } from '../store/activity';

/** Reads the user's role and permissions again when the caller opens, and each time the app returns to the front. */
export function useAccountRefresh() {
  const watching = useSelector(selectWatching);
  endpoints.me.useQuerySubscription(undefined, {
    skip: !watching,
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
  });
}
