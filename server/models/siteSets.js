// The sets of sites that reports cover. Many reports share a few sets, so access is checked by the set.
import { NIL, v5 as uuidFrom } from 'uuid';
import { countOf, saveRows } from '../database/sql.js';
import { siteIdsWithin } from './scope.js';

/** The id of the set of sites that are in the scope now. The same sites always give the same id. */
export async function saveSiteSet(db, scope) {
  const siteIds = (await siteIdsWithin(db, scope)).map(({ id }) => id).sort();
  const siteSetId = uuidFrom(siteIds.join(), NIL);
  const siteSet = { id: siteSetId, siteCount: siteIds.length, onlySiteId: siteIds.length === 1 ? siteIds[0] : null };
  const [added] = await db('site_sets').insert(siteSet, 'id').onConflict('id').ignore();
  const members = siteIds.map((siteId) => ({ siteSetId, siteId }));
  if (added) await saveRows(db, 'site_set_members', members);
  return siteSetId;
}

/**
 * Gives a condition on `siteSetId` for the sets that have no site outside the scope. With most sites in scope, it
 * starts from the few others. Otherwise it reads each set as far as its first site outside, which soon comes.
 */
export async function inSiteSetsWithin(db, scope) {
  const inScope = siteIdsWithin(db, scope);
  const members = db('site_set_members').select('siteSetId');
  const siteSets = db('site_sets').select('id');
  if (2 * (await countOf(inScope)) > (await countOf(db('sites')))) {
    members.whereIn('siteId', db('sites').select('id').whereNotIn('id', inScope));
    return (query) =>
      query.whereNotIn('siteSetId', members).whereNotIn('siteSetId', siteSets.clone().where({ siteCount: 0 }));
  }
  members.where('siteSetId', db.ref('site_sets.id')).whereNotIn('siteId', inScope);
  siteSets.where('siteCount', '>', 0).whereNotExists(members);
  return (query) => query.whereIn('siteSetId', siteSets);
}
