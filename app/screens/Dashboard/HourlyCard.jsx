import { memo, useState } from 'react';
import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { Figure, FigureStrip } from '../../components/common/FigureStrip';
import { Text } from '../../components/common/Text';
import { formatVolume } from '../../utils/figures';
import { formatHour } from '../../utils/times';
import { joinWithCommas } from '../../utils/words';
import { HourlyChart } from './HourlyChart';
import { HourlyKey } from './HourlyLines';
import { hourSpan, hourVolume, latestHour, peakOf, spokenHour } from './hours';

export const HourlyCard = memo(function HourlyCard({ hourly, partialHours, volume, manyClocks, dateLabel }) {
  const [picked, setPicked] = useState(null);
  const chosen = hourly[picked ?? latestHour(hourly)];
  const partial = partialHours.includes(chosen.hour);
  const peak = peakOf(hourly);
  const day = dateLabel ?? 'Today';

  return (
    <Card testID="hourly" icon="activity" title="Volume by hour" aside={<Chip word={day} />}>
      <FigureStrip>
        <Figure label="Volume" value={formatVolume(volume)} />
        <Figure label="Peak hour" value={peak ? hourSpan(peak.hour) : 'No sales'} />
        <Figure
          testID="chosen-hour"
          label={partial ? `${formatHour(chosen.hour)}, partial` : hourSpan(chosen.hour)}
          value={hourVolume(chosen)}
        />
        <Figure
          label={`${formatHour(chosen.hour)} last week`}
          value={chosen.lastWeekVolume ? formatVolume(chosen.lastWeekVolume) : 'No sales'}
        />
      </FigureStrip>
      <HourlyChart
        hourly={hourly}
        partialHours={partialHours}
        hour={chosen.hour}
        onPick={setPicked}
        summary={joinWithCommas(
          'Volume by hour',
          day,
          formatVolume(volume),
          peak && `peak hour ${hourSpan(peak.hour)}`,
        )}
        hourText={spokenHour(chosen, partial)}
      />
      <HourlyKey day={day} lastWeek={hourly.some((entry) => entry.lastWeekVolume !== null)} />
      {manyClocks && (
        <Text type="caption" tone="muted" align="center">
          By each site’s own clock. An hour is partial until every site has finished it.
        </Text>
      )}
    </Card>
  );
});
