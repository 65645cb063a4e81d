import { useState } from 'react';
import { MAX_TRANSACTION_DAYS, transactionDays } from '../../../validation/forms';
import { Button } from '../../components/common/Button';
import { Pill } from '../../components/common/Pills';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { DateField } from '../../components/forms/DateField';
import { FieldPair } from '../../components/forms/FieldPair';
import { formatSpan } from '../../utils/times';

function DaysSheet({ value, onChoose, onClose }) {
  const [days, setDays] = useState(value ?? {});
  const error = transactionDays.safeParse(days).error?.issues[0].message;

  // One date alone means that one day.
  const chosen = { from: days.from ?? days.to, to: days.to ?? days.from };

  return (
    <Sheet title="Dates" onClose={onClose}>
      <Text tone="muted">Up to {MAX_TRANSACTION_DAYS} days, by each site’s own calendar.</Text>
      <FieldPair>
        <DateField label="From" value={days.from} onChange={(from) => setDays({ ...days, from })} />
        <DateField label="To" value={days.to} error={error} onChange={(to) => setDays({ ...days, to })} />
      </FieldPair>
      <Button title="Show these dates" disabled={Boolean(error) || !chosen.from} onPress={() => onChoose(chosen)} />
      <Button kind="tinted" title="All dates" onPress={() => onChoose(null)} />
    </Sheet>
  );
}

export function DaysFilter({ value, onChange }) {
  const [open, setOpen] = useState(false);
  const word = value ? formatSpan(value.from, value.to) : 'All dates';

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
        chosen={Boolean(value)}
        onPress={() => setOpen(true)}
      />
      {open && <DaysSheet value={value} onChoose={choose} onClose={() => setOpen(false)} />}
    </>
  );
}
