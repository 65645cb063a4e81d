import { endpoints } from '../../store/endpoints';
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
      toOption={siteOption}
      {...props}
    />
  );
}
