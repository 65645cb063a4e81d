import { Panel } from '../../components/common/Card';
import { Figure, FigureStrip } from '../../components/common/FigureStrip';
import { TintedIcon } from '../../components/common/Icon';
import { Column, Row } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { FaultChip, LastSeen } from '../../components/forecourt/DispenserRow';
import { LockNote } from '../../components/forecourt/LockNote';
import { STATUSES } from '../../constants/labels';
import { formatMoney, formatVolume } from '../../utils/figures';
import { joinWithDots } from '../../utils/words';

/** What the dispenser is doing now. */
export function DispenserStatus({ dispenser }) {
  const { word, icon, tone } = STATUSES[dispenser.status];
  const { sale, lock } = dispenser;
  const offline = dispenser.status === 'offline';
  return (
    <>
      <Row gap="medium">
        <TintedIcon name={icon} tone={tone} square />
        <Column fill>
          <Row spread wrap>
            <Text type="heading" tone={tone}>
              {word}
            </Text>
            <FaultChip dispenser={dispenser} />
          </Row>
          <Text>{dispenser.siteName}</Text>
          <LastSeen dispenser={dispenser} />
        </Column>
      </Row>
      {sale && (
        <FigureStrip>
          <Figure
            label={offline ? 'Last known sale' : 'Sale in progress'}
            value={formatVolume(sale.volume ?? 0)}
            note={joinWithDots(sale.nozzle && `Nozzle ${sale.nozzle}`, sale.grade)}
          />
          {sale.amount && (
            <Figure
              label={offline ? 'Amount by then' : 'Amount so far'}
              value={formatMoney(sale.amount, dispenser.currency)}
            />
          )}
        </FigureStrip>
      )}
      {lock && (
        <Panel>
          <LockNote type="medium" lock={lock} />
        </Panel>
      )}
      {!lock && dispenser.lockChangedAtSite && (
        <Notice icon="info" tone="blue" message="Unlocked at the site, not from this app." />
      )}
    </>
  );
}
