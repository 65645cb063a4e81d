import { useState } from 'react';
import { MAX_TRANSACTION_DAYS, transactionDays } from '../../../validation/forms';
import { Button } from '../../components/common/Button';
import { Pill } from '../../components/common/Pills';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { Calendar } from '../../components/forms/Calendar';
import { DateField } from '../../components/forms/DateField';
import { Field } from '../../components/forms/Field';
import { FieldPair } from '../../components/forms/FieldPair';
import { InputBox } from '../../components/forms/InputBox';
import { formatSpan } from '../../utils/times';
import { joinWithCommas } from '../../utils/words';

const NO_DAYS = { from: null, to: null, dayAt: null, fromTime: null, toTime: null };

function TimeField({ label, error, value, onChange }) {
  return (
    <Field label={label} error={error}>
      <InputBox
        label={label}
        placeholder="Any time"
        inputMode="decimal"
        maxLength={10}
        invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
      />
    </Field>
  );
}

function DaysSheet({ value, onChoose, onClose }) {
  const [typed, setTyped] = useState(value);
  const [picking, setPicking] = useState(null);
  const [tried, setTried] = useState(false);

  // One date alone means that one day.
  const { data, error } = transactionDays.safeParse({
    ...NO_DAYS,
    ...typed,
    dayAt: null,
    from: typed.from ?? typed.to,
    to: typed.to ?? typed.from,
  });
  const propsOf = (name, showsError = true) => ({
    value: typed[name],
    error: showsError ? error?.issues.find(({ path }) => path[0] === name)?.message : undefined,
    onChange(changed) {
      setTyped({ ...typed, [name]: changed });
      setPicking(null);
    },
    onOpen: () => setPicking(name),
  });

  return (
    <Sheet title="Dates" onClose={onClose}>
      <Text tone="muted">
        Up to {MAX_TRANSACTION_DAYS} days, by each site’s own calendar and clock. To find one sale, give a time just
        after it.
      </Text>
      <FieldPair>
        <DateField label="From" {...propsOf('from')} />
        <DateField label="To" {...propsOf('to')} />
      </FieldPair>
      {picking && (
        <Calendar
          key={picking}
          value={typed[picking]}
          onChoose={propsOf(picking).onChange}
          onClose={() => setPicking(null)}
        />
      )}
      <FieldPair>
        <TimeField label="From time" {...propsOf('fromTime', tried)} />
        <TimeField label="Up to time" {...propsOf('toTime', tried)} />
      </FieldPair>
      <Button
        title="Show these dates"
        disabled={!typed.from && !typed.to}
        onPress={() => (data ? onChoose(data) : setTried(true))}
      />
      <Button kind="tinted" title="All dates" onPress={() => onChoose(NO_DAYS)} />
    </Sheet>
  );
}

function wordsFor({ from, to, dayAt, fromTime, toTime }) {
  if (!from && !to && !dayAt) return null;
  const times =
    fromTime && toTime ? [`${fromTime}–${toTime}`] : [fromTime && `from ${fromTime}`, toTime && `up to ${toTime}`];
  return joinWithCommas(dayAt ? 'Each site’s own day' : formatSpan(from ?? to, to ?? from), ...times);
}

export function DaysFilter({ value, onChange }) {
  const [open, setOpen] = useState(false);
  const word = wordsFor(value) ?? 'All dates';

  function choose(days) {
    setOpen(false);
    onChange(days);
  }

  return (
    <>
      <Pill
        opens
        icon="calendar"
        word={word}
        label={`Dates: ${word}`}
        chosen={Boolean(wordsFor(value))}
        onPress={() => setOpen(true)}
      />
      {open && <DaysSheet value={value} onChoose={choose} onClose={() => setOpen(false)} />}
    </>
  );
}
