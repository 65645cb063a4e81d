import { useState } from 'react';
import { ONCE, useLive } from '../../hooks/useLive';
import { endpoints } from '../../services/endpoints';
import { ChoiceSheet } from './ChoiceSheet';
import { Missing } from './LoadStates';
import { Pill } from './Pills';

function FilterSheet({ label, everything, endpoint, args, toOption, value, onChange, onClose }) {
  const live = useLive(endpoint, args, ONCE);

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
      {!live.data && <Missing live={live} />}
    </ChoiceSheet>
  );
}

/** A pill that narrows a screen to one item of a list on the server. `value` is `{ id, name }`, or null for all. */
export function Filter({ icon, ...props }) {
  const [open, setOpen] = useState(false);
  const word = props.value?.name ?? props.everything;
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

export const siteOption = ({ id, name, archived }) => ({ id, name, detail: archived && 'Archived' });

export function SiteFilter({ includeArchived, ...props }) {
  return (
    <Filter
      label="Site"
      everything="All sites"
      icon="map-pin"
      endpoint={endpoints.sites}
      args={{ includeArchived }}
      toOption={siteOption}
      {...props}
    />
  );
}
