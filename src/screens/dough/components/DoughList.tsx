import {useWindowDimensions} from 'react-native';
import {Button} from '../../../components/Button';
import {ChipRow} from '../../../components/Chips';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {Column, Grid, ScrollColumn} from '../../../components/layout';
import {SectionLabel} from '../../../components/Text';
import type {MixRow, MixSheet} from '../../../domain/forecast/mixSheet';
import {isBeforeRetard} from '../../../domain/production/dough';
import {DOUGH_STATE_LABELS} from '../../../domain/production/doughLabels';
import type {DoughBatch, DoughState} from '../../../domain/types';
import {selectRetardingDough} from '../../../features/dough/selectors';
import {selectUnfinishedDough} from '../../../features/production/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useGutter, useIsWide} from '../../../hooks/useIsWide';
import {sizes} from '../../../theme/tokens';
import {DoughCard} from './DoughCard';
import {FinishedDoughList} from './FinishedDoughList';
import {MixSheetNotice, MixSheetView} from './MixSheetView';

export type DoughFilter = DoughState | 'all' | 'mixSheet';

const FILTER_STATES: DoughState[] = [
  'mixed',
  'bulk_proof',
  'shaped',
  'retarding',
  'ready',
];
const MIN_COLUMN_WIDTH = 370;

function useColumnCount(isPanelOpen: boolean): number {
  const {width} = useWindowDimensions();
  const dockedWidth = sizes.railWidth + (isPanelOpen ? sizes.cartWidth : 0);
  const listWidth = useIsWide() ? width - dockedWidth : width;
  return Math.max(1, Math.floor(listWidth / MIN_COLUMN_WIDTH));
}

interface DoughListProps {
  finishedBatches: DoughBatch[];
  mixSheet: MixSheet;
  isPanelOpen: boolean;
  filter: DoughFilter;
  onChangeFilter(filter: DoughFilter): void;
  onMix(row: MixRow): void;
}

export function DoughList({
  finishedBatches,
  mixSheet,
  isPanelOpen,
  filter,
  onChangeFilter,
  onMix,
}: DoughListProps) {
  const gutter = useGutter();
  const columnCount = useColumnCount(isPanelOpen);
  const unfinishedBatches = useAppSelector(selectUnfinishedDough);
  const retardingBatches = useAppSelector(selectRetardingDough);

  const sections = [
    {title: 'Retarding', batches: retardingBatches},
    {title: 'On the bench', batches: unfinishedBatches.filter(isBeforeRetard)},
    {
      title: 'Ready to bake',
      batches: unfinishedBatches.filter(({state}) => state === 'ready'),
    },
  ]
    .map(({title, batches}) => ({
      title,
      batches: batches.filter(
        ({state}) => filter === 'all' || state === filter,
      ),
    }))
    .filter(({batches}) => batches.length > 0);

  return (
    <>
      <ChipRow<DoughFilter>
        label="Step"
        choices={[
          {value: 'all', label: `All · ${unfinishedBatches.length}`},
          {value: 'mixSheet', label: 'Mix sheet'},
          ...FILTER_STATES.map(value => ({
            value,
            label: DOUGH_STATE_LABELS[value],
          })),
        ]}
        value={filter}
        onChange={onChangeFilter}
        bleed={gutter}
      />
      {filter !== 'all' && filter !== 'mixSheet' && sections.length === 0 ? (
        <EmptyState
          picture={<IconTile icon="layers-outline" size={72} />}
          title="No dough at this step">
          <Button
            variant="secondary"
            label="Show all batches"
            onPress={() => onChangeFilter('all')}
          />
        </EmptyState>
      ) : (
        <ScrollColumn
          key={filter}
          contentContainerStyle={{paddingBottom: gutter}}>
          {filter === 'mixSheet' && (
            <MixSheetView
              mixSheet={mixSheet}
              columnCount={columnCount}
              onMix={onMix}
            />
          )}
          {filter === 'all' && mixSheet.toMixQty > 0 && (
            <MixSheetNotice
              mixSheet={mixSheet}
              onOpen={() => onChangeFilter('mixSheet')}
            />
          )}
          {sections.map(({title, batches}) => (
            <Column key={title} gap="md">
              <SectionLabel>{title}</SectionLabel>
              <Grid columnCount={columnCount}>
                {batches.map(dough => (
                  <DoughCard key={dough.id} dough={dough} />
                ))}
              </Grid>
            </Column>
          ))}
          {filter === 'all' && finishedBatches.length > 0 && (
            <FinishedDoughList batches={finishedBatches} />
          )}
        </ScrollColumn>
      )}
    </>
  );
}
