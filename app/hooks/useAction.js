import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Sends a change to the server, once: `run` is ignored while it is already running, and nothing is queued or retried.
 * `run` gives `{ data }` or `{ error }`. The request and its reply, which may hold secrets, stay out of the store.
 */
export function useAction(endpoint, onDone) {
  const dispatch = useDispatch();
  const running = useRef(false);
  const [state, setState] = useState({ busy: false });

  async function run(body) {
    if (running.current) return {};
    running.current = true;
    setState({ busy: true });
    const reply = await dispatch(endpoint.initiate(body, { track: false }));
    running.current = false;
    setState({ busy: false, error: reply.error });
    if (!reply.error) onDone?.(reply.data, body);
    return reply;
  }

  return { ...state, run };
}
