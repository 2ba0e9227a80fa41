import {type ReactNode, useRef} from 'react';
import type {FlatList} from 'react-native';
import {CardList} from '../../../components/CardList';
import {SectionLabel} from '../../../components/Text';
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
    <CardList
      ref={list}
      entries={rows}
      columnCount={columnCount}
      getKey={row => row.item.id}
      renderCard={row => (
        <PlanCard
          row={row}
          scheduledDemand={describeDemand(row.item.id)}
          {...actions}
        />
      )}
      header={
        <>
          {timers}
          <SectionLabel>Products</SectionLabel>
        </>
      }
      footer={footer}
      {...PLAN_WINDOW_PROPS}
    />
  );
}
