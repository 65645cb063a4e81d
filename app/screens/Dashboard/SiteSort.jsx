import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Pills } from '../../components/common/Pills';
import { siteSortChosen } from '../../store/session';
import { SITE_SORTS } from './siteOrder';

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
