import { isRefusal, UNREACHABLE } from '../../services/http';
import { Notice } from '../common/Notice';

/** Why a change was not made. With no answer at all, nobody knows whether it was. */
export function SendFailure({ error }) {
  if (!error) return null;
  if (isRefusal(error)) return <Notice message={error.message} />;
  const cause =
    error.status === UNREACHABLE
      ? 'No answer from the server. Check your connection'
      : 'The server failed. Wait a moment';
  return <Notice message={`${cause}, then try again.`} />;
}
