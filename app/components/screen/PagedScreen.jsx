import { useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { Pager } from './Pager';
import { DetailScreen } from './Screen';
import { LiveList } from './Scroller';

/** A whole screen for a list that is read by page number. */
export function PagedScreen({ title, endpoint, args, ...listProps }) {
  const [page, setPage] = useState(1);
  const live = useLiveQuery(endpoint, { ...args, page });
  return (
    <DetailScreen title={title} live={live}>
      <LiveList
        key={page}
        live={live}
        footer={<Pager page={page} total={live.data?.total} onChange={setPage} />}
        {...listProps}
      />
    </DetailScreen>
  );
}
