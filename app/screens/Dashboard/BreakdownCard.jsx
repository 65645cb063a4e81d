import { memo } from 'react';
import { View } from 'react-native';
import { Card, CardHeading } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { Column, Row } from '../../components/common/Layout';
import { Tappable } from '../../components/common/Tappable';
import { Text } from '../../components/common/Text';
import { LockNote } from '../../components/forecourt/LockNote';
import { TimeAgo } from '../../components/forecourt/TimeAgo';
import { STATUSES } from '../../constants/labels';
import { GAP } from '../../constants/layout';
import { themedStyles } from '../../context/Appearance';
import { formatMoney, formatVolume, pluralize } from '../../utils/figures';
import { joinWithDots } from '../../utils/words';
import { Change } from './Change';

/** A pump, grade or payment method: its name and note on the left, and its figure and change on the right. */
function PartRow({ name, figure, note, aside, onPress, children, testID }) {
  const styles = useStyles();
  const Body = onPress ? Tappable : View;
  return (
    <Body testID={testID} style={styles.row} {...(onPress && { onPress, accessibilityHint: 'Opens its sales' })}>
      <Row spread wrap style={styles.close}>
        <Row wrap style={styles.close}>
          {name}
        </Row>
        <Text type="strong">{figure}</Text>
      </Row>
      <Row spread wrap style={styles.close}>
        <Text type="caption" tone="muted">
          {note}
        </Text>
        {aside}
      </Row>
      {children}
    </Body>
  );
}

const Name = (props) => <Text type="strong" {...props} />;

function PumpRow({ pump, onOpen }) {
  const { dispenserId: id, name, status, lock, sales, volume, lastSaleAt } = pump;
  return (
    <PartRow
      testID="pump-row"
      name={
        <>
          <Name>{name}</Name>
          <Chip {...STATUSES[status]} />
        </>
      }
      figure={formatVolume(volume)}
      note={
        <>
          {pluralize(sales, 'sale')}
          {lastSaleAt && (
            <>
              {' '}
              · latest <TimeAgo time={lastSaleAt} />
            </>
          )}
        </>
      }
      aside={<Change {...pump} />}
      onPress={() => onOpen({ dispenser: { id, name } })}
    >
      <LockNote lock={lock} />
    </PartRow>
  );
}

function Section({ icon, title, children }) {
  return (
    <Column gap="small">
      <CardHeading icon={icon} title={title} />
      <Column>{children}</Column>
    </Column>
  );
}

/** Why one site's total is what it is: its pumps and grades against their own last week, and the till's payments. */
export const BreakdownCard = memo(function BreakdownCard({ pumps, grades, payments, currency, onOpen }) {
  return (
    <Card testID="breakdown" style={useStyles().card}>
      <Section icon="droplet" title="Pumps">
        {pumps.map((pump) => (
          <PumpRow key={pump.dispenserId} pump={pump} onOpen={onOpen} />
        ))}
      </Section>
      {grades.length > 0 && (
        <Section icon="layers" title="Grades">
          {grades.map((row) => (
            <PartRow
              key={row.grade}
              testID="grade-row"
              name={<Name>{row.grade}</Name>}
              figure={formatVolume(row.volume)}
              note={joinWithDots(pluralize(row.sales, 'sale'), formatMoney(row.amount, currency))}
              aside={<Change {...row} />}
              onPress={() => onOpen({ grade: row.grade })}
            />
          ))}
        </Section>
      )}
      {payments.length > 0 && (
        <Section icon="credit-card" title="Charged by payment">
          {payments.map(({ method, sales, gatewayAmount }) => (
            <PartRow
              key={method}
              testID="payment-row"
              name={<Name>{method ?? 'Not reported'}</Name>}
              figure={formatMoney(gatewayAmount, currency)}
              note={pluralize(sales, 'sale')}
            />
          ))}
        </Section>
      )}
    </Card>
  );
});

const useStyles = themedStyles((palette) => ({
  card: { paddingBottom: GAP.tight },
  row: { paddingVertical: 10, borderTopWidth: 1, borderTopColor: palette.hairline },
  close: { rowGap: 0 },
}));
