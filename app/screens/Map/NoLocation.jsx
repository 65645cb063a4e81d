import { useState } from 'react';
import { DispenserRow } from '../../components/common/DispenserRow';
import { Pill } from '../../components/common/Pills';
import { LiveList } from '../../components/common/Scroller';
import { Sheet } from '../../components/common/Sheet';
import { useGrowingList } from '../../hooks/useGrowingList';
import { useOpen } from '../../hooks/useOpen';
import { endpoints } from '../../services/endpoints';

/** The dispensers that the map cannot show. */
export function NoLocation({ site }) {
  const open = useOpen();
  const live = useGrowingList(endpoints.dispensers, { siteId: site?.id, located: false });
  const [listing, setListing] = useState(false);
  if (!live.data?.total) return null;

  function openDispenser(id) {
    setListing(false);
    open.dispenser(id);
  }

  return (
    <>
      <Pill opens word={`No location (${live.data.total})`} onPress={() => setListing(true)} />
      {listing && (
        <Sheet tall title="No location" onClose={() => setListing(false)}>
          <LiveList live={live} row={(dispenser) => <DispenserRow dispenser={dispenser} onOpen={openDispenser} />} />
        </Sheet>
      )}
    </>
  );
}
