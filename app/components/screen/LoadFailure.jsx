import { isRefusal } from '../../services/http';
import { Notice } from '../common/Notice';

/** Why something could not be read: the server's refusal, or an offer to try again. */
export function LoadFailure({ error, onRetry }) {
  return isRefusal(error) ? (
    <Notice icon="slash" message={error.message} />
  ) : (
    <Notice message="Couldn't load. Retry" onRetry={onRetry} />
  );
}
