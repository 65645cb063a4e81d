import { invalid } from '../errors.js';
import { readDispenserDetail } from '../models/dispenserDetail.js';
import { findDispenser, listDispensers } from '../models/dispensers.js';
import { checkRecord, scopeOf } from '../models/scope.js';
import { ASK_FOR_FEWER, MAX_DISPENSERS } from '../schemas/dispensers.js';
import { dispenserDetailView, dispenserView } from '../views/dispensers.js';
import { listView } from '../views/lists.js';
import { withSnapshot } from './helpers.js';

export const list = withSnapshot(async ({ db, user, input, now }) => {
  const scope = await scopeOf(db, user, input.siteId, { history: true });
  const upTo = (limit) => listDispensers(db, scope, { ...input, limit }, now);
  if (!input.limit && (await upTo(1)).total > MAX_DISPENSERS) {
    throw invalid('limit', `Over ${MAX_DISPENSERS} dispensers match. ${ASK_FOR_FEWER}`);
  }
  return listView(await upTo(input.limit ?? MAX_DISPENSERS), (dispenser) => dispenserView(dispenser, now));
});

export const show = withSnapshot(async ({ db, user, id, now }) => {
  const dispenser = await checkRecord(db, user, await findDispenser(db, id, now), {
    thing: 'dispenser',
    history: true,
  });
  return dispenserDetailView(await readDispenserDetail(db, dispenser), now);
});
