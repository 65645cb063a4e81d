import { conflict, found, invalid } from '../errors.js';
import { applyAwaitingSales } from '../jobs/awaitingSales.js';
import { attachAlerts, detachAlerts } from '../models/alerts.js';
import { audit } from '../models/audit.js';
import { readDispenserDetail } from '../models/dispenserDetail.js';
import { deleteDispenser, findDispenser, findPump, insertDispenser, updateDispenser } from '../models/dispensers.js';
import { nameGrades } from '../models/grades.js';
import { nozzlesOf, replaceNozzles } from '../models/nozzles.js';
import { keepOutages } from '../models/offlineSpells.js';
import { latestSalesOf } from '../models/sales.js';
import { lockSite, updateSite } from '../models/sites.js';
import { fromThousandths, toThousandths } from '../rules/decimals.js';
import { editedNozzles } from '../rules/edits.js';
import { WATCH_NOW } from '../rules/watch/habits.js';
import { dispenserDetailView } from '../views/dispensers.js';
import { changesTo, checkPosition, lockRecord, waitAWhileFor, withTransaction } from './helpers.js';

const lockDispenser = (call) =>
  lockRecord(call, () => findDispenser(call.db, call.id, call.now), { thing: 'dispenser', history: true });

const nozzleRows = (nozzles) =>
  nozzles
    .map((nozzle) => ({ ...nozzle, unitPrice: toThousandths(nozzle.unitPrice) }))
    .sort((a, b) => a.number - b.number);

const nozzleValues = (nozzles) => nozzles.map(({ number, grade, unitPrice }) => ({ number, grade, unitPrice }));

/** Runs `save`, which gives the dispenser's id, and then applies the sales that were waiting for its pump number. */
const withAwaitingSales = (save) => async (call) => {
  const { db, now } = call;
  const id = await withTransaction(save)(call);
  const find = async () => found(await findDispenser(db, id, now), 'dispenser');
  if (call.input.pumpNumber) await waitAWhileFor(applyAwaitingSales(call, await find()), call);
  return dispenserDetailView(await readDispenserDetail(db, await find()), now);
};

const inWords = (nozzles) =>
  nozzles.map(({ number, grade, unitPrice }) => `${number} ${grade} at ${fromThousandths(unitPrice)}`);

async function checkPumpIsFree(db, siteId, pumpNumber) {
  const holder = await findPump(db, siteId, pumpNumber);
  if (holder) throw conflict('pump_taken', `${holder.name} already has pump number ${pumpNumber}`, 'pumpNumber');
}

export const create = withAwaitingSales(async (call) => {
  const { db, now } = call;
  const { nozzles = [], ...fields } = call.input;
  const site = await lockSite(db, fields.siteId);
  if (!site) throw invalid('siteId', 'That site does not exist');
  await checkPumpIsFree(db, site.id, fields.pumpNumber);

  const id = await insertDispenser(db, fields, now);
  await replaceNozzles(db, id, nozzleRows(nozzles));
  await nameGrades(db, site.id);
  await attachAlerts(db, { id, ...fields }, now);
  await audit(call, 'dispenser_create', id, { ...call.input, siteName: site.name });
  return id;
});

export const update = withAwaitingSales(async (call) => {
  const { db, id, now } = call;
  const { nozzles, previous, ...fields } = call.input;
  const { record: current, site } = await lockDispenser(call);
  const before = nozzleValues(await nozzlesOf(db, [id]));
  const after = nozzles
    ? editedNozzles(before, nozzleRows(nozzles), previous?.nozzles && nozzleRows(previous.nozzles))
    : before;
  const changes = changesTo({ ...current, nozzles: before }, { ...fields, nozzles: after });
  if (!changes) return id;

  if (changes.siteId) throw invalid('siteId', "A dispenser can't move to another site");
  if (changes.pumpNumber) await checkPumpIsFree(db, site.id, fields.pumpNumber);
  checkPosition({ ...current, ...fields });

  await updateDispenser(db, id, { name: current.name, ...fields });
  if (changes.nozzles) {
    await replaceNozzles(db, id, after);
    await nameGrades(db, site.id);
    await updateSite(db, site.id, WATCH_NOW);
    changes.nozzles = { from: inWords(before), to: inWords(after) };
  }
  await audit(call, 'dispenser_edit', id, { name: current.name, siteName: site.name, changes });
  if (changes.pumpNumber) await attachAlerts(db, { ...current, ...fields }, now);
  return id;
});

export const remove = withTransaction(async (call) => {
  const { db, id } = call;
  const { record, site } = await lockDispenser(call);
  const [sale] = await latestSalesOf(db, id, 1);
  if (sale)
    throw conflict('has_sales', "This dispenser has transactions and can't be deleted. Archive the site instead.");
  await detachAlerts(db, record, call.now);
  await keepOutages(db, record, call.now);
  await deleteDispenser(db, id);
  await audit(call, 'dispenser_delete', id, { name: record.name, siteName: site.name });
});
