import { useState } from 'react';
import { Pill, Pills } from '../../components/common/Pills';
import { Sheet } from '../../components/common/Sheet';
import { Field } from '../../components/forms/Field';
import { SALE_FLAGS } from '../../constants/saleFlags';
import { joinWithCommas } from '../../utils/words';

const SALE_STATUSES = { '': { word: 'Any status' }, completed: { word: 'Completed' }, voided: { word: 'Voided' } };
const FLAGS = {
  '': { word: 'Flagged or not' },
  ...Object.fromEntries(Object.entries(SALE_FLAGS).map(([flag, { word }]) => [flag, { word }])),
};

/** Narrows the sales by their status and by a flag. */
export function KindFilter({ status = '', flag = '', onChange }) {
  const [open, setOpen] = useState(false);
  const chosen = joinWithCommas(flag && FLAGS[flag]?.word, status && SALE_STATUSES[status]?.word);

  function choose(changes) {
    setOpen(false);
    onChange(changes);
  }

  return (
    <>
      <Pill
        opens
        word={chosen || 'All kinds'}
        label={`Kind: ${chosen || 'All kinds'}`}
        chosen={Boolean(chosen)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Kind of sale" onClose={() => setOpen(false)}>
          <Field label="Status">
            <Pills
              label="Status"
              options={SALE_STATUSES}
              value={status}
              onChange={(value) => choose({ status: value })}
            />
          </Field>
          <Field label="Flag">
            <Pills label="Flag" options={FLAGS} value={flag} onChange={(value) => choose({ flag: value })} />
          </Field>
        </Sheet>
      )}
    </>
  );
}
