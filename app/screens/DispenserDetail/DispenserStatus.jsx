import { Figure, FigureStrip } from '../../components/common/FigureStrip';
import { TintedIcon } from '../../components/common/Icon';
import { Row, Column } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { FaultChip, LastSeen } from '../../components/forecourt/DispenserRow';
import { STATUSES } from '../../constants/labels';
import { formatMoney, formatVolume } from '../../utils/figures';
import { joinWithDots } from '../../utils/words';

/** What the dispenser is doing now. */
export function DispenserStatus({ dispenser }) {
  const { word, icon, tone } = STATUSES[dispenser.status];
  const { sale } = dispenser;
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
            label="Sale in progress"
            value={formatVolume(sale.volume ?? 0)}
            note={joinWithDots(sale.nozzle && `Nozzle ${sale.nozzle}`, sale.grade)}
          />
          {sale.amount && <Figure label="Amount so far" value={formatMoney(sale.amount, dispenser.currency)} />}
        </FigureStrip>
      )}
      {dispenser.lockChangedAtSite && (
        <Notice
          icon="info"
          tone="blue"
          message={`${dispenser.lockedFlag ? 'Locked' : 'Unlocked'} at the site, not from this app.`}
        />
      )}
    </>
  );
}
