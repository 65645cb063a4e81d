import { useState } from 'react';
import { matchesSearch } from '../../utils/words';
import { EmptyState } from '../common/EmptyState';
import { SearchBox } from '../forms/InputBox';
import { LiveList } from './Scroller';

/** A `LiveList` under a search field, which looks in each item's `textOf`. */
export function SearchableList({ live, label, textOf, header, empty, ...props }) {
  const [search, setSearch] = useState('');
  return (
    <LiveList
      live={live}
      items={live.data?.items.filter((item) => matchesSearch(textOf(item), search))}
      header={
        <>
          {header}
          <SearchBox label={label} value={search} onChangeText={setSearch} />
        </>
      }
      empty={search ? <EmptyState icon="search" title="Nothing matches" advice="Try fewer letters." /> : empty}
      {...props}
    />
  );
}
