// An editor may send the `previous` list that its user began from. Only what they changed is then applied to the
// `current` list, so that what another user saved meanwhile stays.

export function editedIds(current, wanted, previous = current) {
  const removed = previous.filter((id) => !wanted.includes(id));
  const added = wanted.filter((id) => !previous.includes(id));
  return [...new Set([...current, ...added])].filter((id) => !removed.includes(id)).sort();
}

export function editedNozzles(current, wanted, previous = current) {
  const numbered = (nozzles) => new Map(nozzles.map((nozzle) => [nozzle.number, nozzle]));
  const [result, before, after] = [current, previous, wanted].map(numbered);
  for (const number of before.keys()) if (!after.has(number)) result.delete(number);
  for (const [number, nozzle] of after) {
    const changed = Object.entries(nozzle).filter(([name, value]) => before.get(number)?.[name] !== value);
    if (changed.length > 0) result.set(number, { ...nozzle, ...result.get(number), ...Object.fromEntries(changed) });
  }
  return [...result.values()].sort((a, b) => a.number - b.number);
}
