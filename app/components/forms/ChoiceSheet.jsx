import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { GAP } from '../../constants/layout';
import { themedStyles } from '../../context/Appearance';
import { matchesSearch, joinWithCommas } from '../../utils/words';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { SearchBox } from './InputBox';

/** A searchable list of `{ id, name, detail }` options in a sheet. `children` stand under the list. */
export function ChoiceSheet({ title, options, chosenIds, multiple = false, onChoose, onClose, children }) {
  const styles = useStyles();
  const [search, setSearch] = useState('');

  function row({ item }) {
    const chosen = chosenIds.includes(item.id);
    return (
      <Tappable
        role={multiple ? 'checkbox' : 'radio'}
        aria-checked={chosen}
        label={joinWithCommas(item.name, item.detail)}
        onPress={() => onChoose(item)}
        style={styles.option}
      >
        <Column fill>
          <Text type={chosen ? 'strong' : 'body'} tone={chosen ? 'green' : 'ink'}>
            {item.name}
          </Text>
          {item.detail && (
            <Text type="caption" tone="muted">
              {item.detail}
            </Text>
          )}
        </Column>
        {chosen && <Icon name="check" tone="green" />}
      </Tappable>
    );
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      <View style={styles.inset}>
        <SearchBox label="Search" value={search} onChangeText={setSearch} />
      </View>
      <FlatList
        data={options.filter(({ name, detail }) => matchesSearch(joinWithCommas(name, detail), search))}
        keyExtractor={({ id }) => String(id)}
        renderItem={row}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
        ListEmptyComponent={<EmptyState icon="search" title="Nothing matches" advice="Try fewer letters." />}
      />
      {children && <View style={styles.inset}>{children}</View>}
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  inset: { paddingHorizontal: GAP.gutter, paddingBottom: GAP.small },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.small,
    paddingVertical: GAP.small,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
}));
