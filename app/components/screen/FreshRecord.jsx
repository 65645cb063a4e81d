import { useState } from 'react';
import { ONCE, useLiveQuery } from '../../hooks/useLiveQuery';
import { LoadingOrError } from './LoadStates';
import { DetailScreen } from './Screen';
import { Scroller } from './Scroller';

/** Holds an editor back until the server has answered, since saving a cached record would undo others' changes. */
export function FreshRecord({ title, endpoint, args, children }) {
  const live = useLiveQuery(endpoint, args, ONCE);
  const [cachedAt] = useState(live.receivedAt);
  const [record, setRecord] = useState(null);
  if (!record && live.data && live.receivedAt !== cachedAt) setRecord(live.data);

  if (record) return children(record);
  return (
    <DetailScreen title={title}>
      <Scroller>
        <LoadingOrError live={live} />
      </Scroller>
    </DetailScreen>
  );
}
