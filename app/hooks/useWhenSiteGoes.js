import { useEffect, useEffectEvent } from 'react';
import { isForbiddenOrNotFound } from '../services/http';
import { endpoints } from '../store/endpoints';
import { useLiveQuery } from './useLiveQuery';

/** Calls `onGone` once the site that a live screen is narrowed to is archived, or no longer the user's. */
export function useWhenSiteGoes(site, onGone) {
  const { answered, data, error } = useLiveQuery(endpoints.site, { id: site?.id }, { skip: !site });
  const gone = Boolean(site) && ((answered && data?.archived) || isForbiddenOrNotFound(error));
  const leave = useEffectEvent(onGone);
  useEffect(() => {
    if (gone) leave();
  }, [gone]);
}
