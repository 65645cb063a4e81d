import { Card } from './Card';
import { Column } from './Layout';
import { Text } from './Text';

/** A card of rows, which says `empty` when it has none. */
export function ListCard({ title, empty, footer, children: rows }) {
  return (
    <Card title={title}>
      {rows.length > 0 ? <Column>{rows}</Column> : <Text tone="muted">{empty}</Text>}
      {footer}
    </Card>
  );
}
