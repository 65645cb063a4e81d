import { useState } from 'react';
import { useLiveQuery } from './useLiveQuery';

const STEP = 50;

/** `useLiveQuery` for a long list: reads its start, and more each time `showMore` is called. New filters start it again. */
export function useInfiniteList(endpoint, filters, options) {
  const key = JSON.stringify(filters);
  const [grown, setGrown] = useState({ key, limit: STEP });
  const live = useLiveQuery(endpoint, { ...filters, limit: grown.key === key ? grown.limit : STEP }, options);

  const shown = live.data?.items.length;
  return {
    ...live,
    showMore: () => live.answered && shown < live.data?.total && setGrown({ key, limit: shown + STEP }),
  };
}
