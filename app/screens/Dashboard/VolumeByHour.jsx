import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Column, Row } from '../../components/common/Layout';
import { Tappable } from '../../components/common/Tappable';
import { Text } from '../../components/common/Text';
import { GAP } from '../../constants/layout';
import { formatVolume } from '../../utils/figures';
import { formatHour } from '../../utils/times';
import { joinWithCommas } from '../../utils/words';
import { HourlyChart } from './HourlyChart';
import { HourlyKey } from './HourlyLines';
import { hourBefore, hoursOf, hourSpan, hourVolume, latestHour } from './hours';

/** The chart, with the chosen hour's figures under it. They lead to that hour's sales. */
export const VolumeByHour = memo(function VolumeByHour({ volume, peakHour, dateLabel, onOpen, ...reading }) {
  const [picked, setPicked] = useState(null);
  const hours = hoursOf(reading);
  const chosen = hours[picked ?? latestHour(hours, peakHour)];
  const day = dateLabel ?? 'Today';
  const before = dateLabel ? 'Week before' : 'Last week';
  const peak = peakHour !== null && `Peak ${formatHour(peakHour)}`;
  const openHour = () =>
    onOpen({ fromTime: formatHour(chosen.hour), toTime: formatHour(chosen.hour).replace(':00', ':59') });

  return (
    <Column testID="hourly" gap="tight">
      <HourlyChart
        hours={hours}
        hour={chosen.hour}
        onPick={setPicked}
        summary={joinWithCommas('Volume by hour', day, formatVolume(volume), peak && `peak hour ${hourSpan(peakHour)}`)}
        hourText={joinWithCommas(hourSpan(chosen.hour), hourVolume(chosen), hourBefore(chosen, before))}
      />
      <HourlyKey day={day} before={hours.some(({ lastWeek }) => lastWeek !== null) && before} note={peak} />
      <Tappable testID="chosen-hour" accessibilityHint="Opens this hour’s sales" onPress={openHour}>
        <Panel style={styles.readout}>
          <Column fill>
            <Row spread wrap>
              <Text type="label" tone="muted">
                {hourSpan(chosen.hour)}
              </Text>
              <Text type="strong">{hourVolume(chosen)}</Text>
            </Row>
            <Text type="caption" tone="muted" align="right">
              {hourBefore(chosen, before) ?? 'Nothing to compare'}
            </Text>
          </Column>
          <Icon name="chevron-right" />
        </Panel>
      </Tappable>
    </Column>
  );
});

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'center', marginTop: GAP.tight, paddingVertical: GAP.small },
});
