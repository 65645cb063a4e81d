/** A list reply from all of its rows, or from some `items` and their `total`. */
export function listView(rows, view = (row) => row) {
  const { items, total } = Array.isArray(rows) ? { items: rows, total: rows.length } : rows;
  return { items: items.map((item) => view(item)), total };
}
