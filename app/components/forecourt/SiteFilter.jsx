import { endpoints } from '../../store/endpoints';
import { knownSites } from '../../store/fallbacks';
import { Filter } from '../forms/Filter';

export const siteOption = ({ id, name, archived }) => ({ id, name, detail: archived && 'Archived' });

export function SiteFilter({ includeArchived, ...props }) {
  return (
    <Filter
      label="Site"
      everything="All sites"
      icon="map-pin"
      endpoint={endpoints.sites}
      args={{ includeArchived }}
      fallback={knownSites}
      toOption={siteOption}
      {...props}
    />
  );
}
