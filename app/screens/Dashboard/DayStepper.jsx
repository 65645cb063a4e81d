import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Layout';
import { Pill } from '../../components/common/Pills';
import { Tappable } from '../../components/common/Tappable';
import { DatePicker } from '../../components/forms/DatePicker';
import { GAP } from '../../constants/layout';
import { addDays, formatDay } from '../../utils/times';

/** Steps the Dashboard's day back and forth, or picks one. `date` is undefined for today. */
export function DayStepper({ date, today, onChange }) {
  const [picking, setPicking] = useState(false);
  const shown = date ?? today;
  const word = date ? formatDay(date) : 'Today';

  function choose(chosen) {
    setPicking(false);
    onChange(chosen < today ? chosen : undefined);
  }

  return (
    <Row style={styles.stepper}>
      <Tappable label="Previous day" style={styles.arrow} onPress={() => choose(addDays(shown, -1))}>
        <Icon name="chevron-left" tone="ink" size={20} />
      </Tappable>
      <Pill
        icon="calendar"
        word={word}
        label={`Day: ${word}`}
        chosen={Boolean(date)}
        onPress={() => setPicking(true)}
      />
      <Tappable label="Next day" style={styles.arrow} disabled={!date} onPress={() => choose(addDays(shown, 1))}>
        <Icon name="chevron-right" tone={date ? 'ink' : 'muted'} size={20} />
      </Tappable>
      {picking && (
        <DatePicker label="Day" value={shown} max={today} onChoose={choose} onClose={() => setPicking(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { columnGap: 0, marginRight: -GAP.medium },
  arrow: { alignItems: 'center' },
});
