export function pick(record, names) {
  const picked = {};
  for (const name of names) picked[name] = record[name];
  return picked;
}
