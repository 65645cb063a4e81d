import { useState } from 'react';
import { ONCE, useLiveQuery } from '../../hooks/useLiveQuery';
import { Pill } from '../common/Pills';
import { LoadingOrError } from '../screen/LoadStates';
import { ChoiceSheet } from './ChoiceSheet';

function FilterSheet({ label, everything, endpoint, args, fallback, toOption, value, onChange, onClose }) {
  const live = useLiveQuery(endpoint, args, { ...ONCE, fallback });

  function choose({ id, name }) {
    onClose();
    onChange(id === undefined ? null : { id, name });
  }

  return (
    <ChoiceSheet
      title={label}
      options={[{ name: everything }, ...(live.data?.items.map(toOption) ?? [])]}
      chosenIds={[value?.id]}
      onChoose={choose}
      onClose={onClose}
    >
      {!live.data && <LoadingOrError live={live} />}
    </ChoiceSheet>
  );
}

/** A pill that narrows a screen to one item of a list on the server. `value` is `{ id, name }`, or null for all. */
export function Filter({ icon, ...props }) {
  const [open, setOpen] = useState(false);
  const word = props.value ? (props.value.name ?? `One ${props.label.toLowerCase()}`) : props.everything;
  return (
    <>
      <Pill
        opens
        icon={icon}
        word={word}
        label={`${props.label}: ${word}`}
        chosen={Boolean(props.value)}
        onPress={() => setOpen(true)}
      />
      {open && <FilterSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
