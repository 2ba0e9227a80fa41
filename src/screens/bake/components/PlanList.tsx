import {type ReactNode, useRef} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Column, Grid} from '../../../components/layout';
import {SectionLabel} from '../../../components/Text';
import {splitIntoChunks} from '../../../domain/collections';
import type {BakePlanRow} from '../../../domain/production/bakePlan';
import {spacing} from '../../../theme/tokens';
import {useOnBatchStart} from '../useOnBatchStart';
import {useScheduledDemand} from '../useScheduledDemand';
import {useCardColumnCount} from './CardSection';
import {PlanCard} from './PlanCard';
import {PLAN_WINDOW_PROPS, type PlanProps} from './planRowParts';

interface PlanListProps extends PlanProps {
  /** Shown above the products. The list scrolls to it when a batch starts. */
  timers?: ReactNode;
  footer?: ReactNode;
}

export function PlanList({rows, timers, footer, ...actions}: PlanListProps) {
  const columnCount = useCardColumnCount();
  const describeDemand = useScheduledDemand();
  const list = useRef<FlatList>(null);
  useOnBatchStart(() => {
    if (timers) {
      list.current?.scrollToOffset({offset: 0, animated: false});
    }
  });
  return (
    <FlatList<BakePlanRow[]>
      ref={list}
      data={splitIntoChunks(rows, columnCount)}
      keyExtractor={chunk => chunk[0].item.id}
      renderItem={({item: chunk}) => (
        <Grid columnCount={columnCount}>
          {chunk.map(row => (
            <PlanCard
              key={row.item.id}
              row={row}
              scheduledDemand={describeDemand(row.item.id)}
              {...actions}
            />
          ))}
        </Grid>
      )}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          {timers}
          <SectionLabel>Products</SectionLabel>
        </Column>
      }
      ListFooterComponent={
        footer ? (
          <Column gap="lg" style={styles.footer}>
            {footer}
          </Column>
        ) : null
      }
      {...PLAN_WINDOW_PROPS}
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
