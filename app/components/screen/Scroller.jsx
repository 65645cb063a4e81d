import { FlatList, KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import { CENTRED_COLUMN, GAP } from '../../constants/layout';
import { LoadingOrError, PullToRefresh, RestNotOnPhone } from './LoadStates';

/** A screen's scrolling body. It keeps the focused field above the keyboard: iOS by insets, Android by shrinking. */
export function Scroller({ contentStyle, ...props }) {
  return (
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={styles.fill}>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.spaced, contentStyle]}
        {...props}
      />
    </KeyboardAvoidingView>
  );
}

/** A body for one live record. `children` is a function of the record. */
export function LiveScroller({ live, waiting, children, ...props }) {
  return (
    <Scroller refreshControl={<PullToRefresh onPull={live.refresh} />} {...props}>
      {live.data ? children(live.data) : <LoadingOrError live={live} waiting={waiting} />}
    </Scroller>
  );
}

/** A body for a live `{ items }`, which draws only the rows near the view. */
export function LiveList({ live, items = live.data?.items, row, header, footer, empty, ...props }) {
  const partial = live.data?.partial;
  return (
    <FlatList
      data={items ?? []}
      renderItem={({ item }) => row(item)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.lead}
      ListEmptyComponent={partial ? null : live.data ? empty : <LoadingOrError live={live} />}
      ListFooterComponent={partial ? <RestNotOnPhone live={live} /> : footer}
      onEndReached={live.showMore}
      initialNumToRender={25}
      refreshControl={<PullToRefresh onPull={live.refresh} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.column}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...CENTRED_COLUMN, paddingHorizontal: GAP.gutter, paddingTop: GAP.medium, paddingBottom: GAP.large },
  spaced: { gap: GAP.gutter },
  lead: { gap: GAP.small, paddingBottom: GAP.medium },
});
