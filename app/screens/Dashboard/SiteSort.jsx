import { memo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Pill, Pills } from '../../components/common/Pills';
import { Sheet } from '../../components/common/Sheet';
import { siteSortChosen } from '../../store/session';

const SITE_SORTS = {
  attention: { word: 'Needs attention' },
  volume: { word: 'Volume' },
  change: { word: 'Change' },
  name: { word: 'Name' },
};

export const SiteSort = memo(function SiteSort() {
  const dispatch = useDispatch();
  const sort = useSelector((state) => state.session.siteSort);
  const [open, setOpen] = useState(false);
  const { word } = SITE_SORTS[sort];

  function choose(chosen) {
    setOpen(false);
    dispatch(siteSortChosen(chosen));
  }

  return (
    <>
      <Pill opens word={word} label={`Sort: ${word}`} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Sort sites by" onClose={() => setOpen(false)}>
          <Pills label="Sort sites by" options={SITE_SORTS} value={sort} onChange={choose} />
        </Sheet>
      )}
    </>
  );
});
