import { FaultChip, LastSeen } from '../../components/common/DispenserRow';
import { Figure, FigureStrip } from '../../components/common/FigureStrip';
import { TintedIcon } from '../../components/common/Icon';
import { Across, Down } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { STATUSES } from '../../constants/vocabulary';
import { formatMoney, formatVolume } from '../../utils/figures';
import { dotted } from '../../utils/words';

/** What the dispenser is doing now. */
export function Condition({ dispenser }) {
  const { word, icon, tone } = STATUSES[dispenser.status];
  const { sale } = dispenser;
  return (
    <>
      <Across gap="medium">
        <TintedIcon name={icon} tone={tone} square />
        <Down fill>
          <Across spread wrap>
            <Text type="heading" tone={tone}>
              {word}
            </Text>
            <FaultChip dispenser={dispenser} />
          </Across>
          <Text>{dispenser.siteName}</Text>
          <LastSeen dispenser={dispenser} />
        </Down>
      </Across>
      {sale && (
        <FigureStrip>
          <Figure
            label="Sale in progress"
            value={formatVolume(sale.volume ?? 0)}
            note={dotted(sale.nozzle && `Nozzle ${sale.nozzle}`, sale.grade)}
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
