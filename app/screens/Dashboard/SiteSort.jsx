import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Pills } from '../../components/common/Pills';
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
  return (
    <Pills
      label="Sort sites by"
      options={SITE_SORTS}
      value={sort}
      onChange={(chosen) => dispatch(siteSortChosen(chosen))}
    />
  );
});
