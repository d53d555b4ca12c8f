import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {FLOATING_CLEARANCE} from './FloatingButton';
import {Page} from './Page';

interface Props<T> {
  items: readonly T[];
  keyOf(item: T): string;
  renderItem(item: T, index: number): ReactElement;
  /** Shown in place of an empty list. */
  empty: ReactElement;
  /** Scrolls away with the list. */
  header?: ReactElement | false;
  footer?: ReactNode;
  /** Floating buttons and sheets. */
  children?: ReactNode;
}

/** A page that is one list of any length. */
export function ListPage<T>({items, keyOf, renderItem, empty, header, footer, children}: Props<T>) {
  return (
    <Page scroll={false} footer={footer}>
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={({item, index}) => renderItem(item, index)}
        windowSize={5}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={header || null}
        ListEmptyComponent={empty}
      />
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, gap: 8, padding: 16, paddingBottom: FLOATING_CLEARANCE},
});
