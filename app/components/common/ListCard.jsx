import { Card } from './Card';
import { Down } from './Layout';
import { Text } from './Text';

/** A card of rows, which says `empty` when it has none. */
export function ListCard({ title, empty, footer, children: rows }) {
  return (
    <Card title={title}>
      {rows.length > 0 ? <Down>{rows}</Down> : <Text tone="muted">{empty}</Text>}
      {footer}
    </Card>
  );
}
