import {Fragment, type ReactNode, type Ref} from 'react';
import {FlatList, type FlatListProps, StyleSheet} from 'react-native';
import {splitIntoChunks} from '../domain/collections';
import {spacing} from '../theme/tokens';
import {Column, Grid} from './layout';

interface CardListProps<Entry> extends Pick<
  FlatListProps<Entry[]>,
  'initialNumToRender' | 'windowSize'
> {
  entries: Entry[];
  columnCount: number;
  header: ReactNode;
  footer?: ReactNode;
  ref?: Ref<FlatList<Entry[]>>;
  getKey(entry: Entry): string;
  renderCard(entry: Entry): ReactNode;
}

/** A virtualized `Grid`. `header` and `footer` scroll with it. */
export function CardList<Entry>({
  entries,
  columnCount,
  header,
  footer,
  getKey,
  renderCard,
  ...listProps
}: CardListProps<Entry>) {
  return (
    <FlatList
      data={splitIntoChunks(entries, columnCount)}
      keyExtractor={chunk => getKey(chunk[0])}
      renderItem={({item: chunk}) => (
        <Grid columnCount={columnCount}>
          {chunk.map(entry => (
            <Fragment key={getKey(entry)}>{renderCard(entry)}</Fragment>
          ))}
        </Grid>
      )}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          {header}
        </Column>
      }
      ListFooterComponent={
        <Column gap="lg" style={styles.footer}>
          {footer}
        </Column>
      }
      {...listProps}
    />
  );
}

function CardSeparator() {
  return <Column style={styles.separator} />;
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.sm},
  separator: {height: spacing.md},
  footer: {paddingTop: spacing.lg},
});
