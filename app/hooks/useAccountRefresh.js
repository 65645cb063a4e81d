import { useSelector } from 'react-redux';
import { endpoints } from '../services/endpoints';

/** Reads the user's role and permissions again when the caller opens, and each time the app returns to the front. */
export function useAccountRefresh() {
  const foreground = useSelector((state) => state.activity.foreground);
  endpoints.me.useQuerySubscription(undefined, {
    skip: !foreground,
    refetchOnMountOrArgChange: true,
    refetchOnReconnect: true,
  });
}
