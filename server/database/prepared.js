// On the busiest paths, building and planning a query takes longer than running it.
const SLOT = 'slot ';

const isValue = (part) => Boolean(part) && (typeof part !== 'object' || Array.isArray(part));

/**
 * Takes `(db, ...args) => query` and gives a function that runs that query, building it only once for each shape of
 * the arguments. `build` is handed stand-ins for their values: it may bind one or ask whether it is set, and nothing else.
 */
export function prepared(build) {
  const queries = new Map();
  return async (db, ...args) => {
    const { client } = db;
    const values = new Map();
    const shape = JSON.stringify(args, (key, part) => {
      if (key === '' || !isValue(part)) return part;
      const slot = SLOT + values.size;
      values.set(slot, part);
      return slot;
    });

    const key = client.dialect + shape;
    if (!queries.has(key)) queries.set(key, build(db, ...JSON.parse(shape)).toSQL());
    const query = queries.get(key);
    const bindings = query.bindings.map((binding) => values.get(binding) ?? binding);

    const connection = await client.acquireConnection();
    try {
      return client.processResponse(await client.query(connection, { ...query, bindings, options: { keep: true } }));
    } finally {
      await client.releaseConnection(connection);
    }
  };
}
