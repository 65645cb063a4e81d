import { useState } from 'react';
import { Pill } from '../../components/common/Pills';
import { Sheet } from '../../components/common/Sheet';
import { DispenserRow } from '../../components/forecourt/DispenserRow';
import { LiveList } from '../../components/screen/Scroller';
import { useInfiniteList } from '../../hooks/useInfiniteList';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { endpoints } from '../../store/endpoints';

/** The dispensers that the map cannot show. */
export function NoLocation({ site }) {
  const navigateTo = useNavigateTo();
  const live = useInfiniteList(endpoints.dispensers, { siteId: site?.id, located: false });
  const [listing, setListing] = useState(false);
  if (!live.data?.total) return null;

  function openDispenser(id) {
    setListing(false);
    navigateTo.dispenser(id);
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
