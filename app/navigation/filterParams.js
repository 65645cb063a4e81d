// A screen's filters live in its route's params, which are flat text so that they fit in an address. A chosen record,
// such as `site: { id, name }`, is `siteId` and `siteName` there.
const RECORDS = ['site', 'dispenser'];

/** The params for some filters. A filter that is null or empty clears its params. */
export function paramsFrom(filters = {}) {
  const params = {};
  for (const [name, value] of Object.entries(filters)) {
    if (RECORDS.includes(name)) Object.assign(params, { [`${name}Id`]: value?.id, [`${name}Name`]: value?.name });
    else params[name] = value ? String(value) : undefined;
  }
  return params;
}

export function filtersFrom({ siteId, siteName, dispenserId, dispenserName, ...others } = {}) {
  return {
    ...others,
    site: siteId ? { id: siteId, name: siteName } : null,
    dispenser: dispenserId ? { id: dispenserId, name: dispenserName } : null,
  };
}
