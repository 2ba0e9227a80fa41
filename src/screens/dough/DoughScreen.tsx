import {useState} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Illustration} from '../../components/illustrations/Illustration';
import {Row} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {formatWeekday} from '../../domain/dateLabels';
import {formatPieces} from '../../domain/forecast/labels';
import type {MixRow, MixSheet} from '../../domain/forecast/mixSheet';
import {MAX_FLOUR_G} from '../../domain/production/recipe';
import {formatCount, formatQty, joinDetails} from '../../domain/text';
import {
  selectFinishedDough,
  selectReadyPieceCount,
} from '../../features/dough/selectors';
import {
  selectRecipes,
  selectUnfinishedDough,
} from '../../features/production/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useBusinessDate} from '../../hooks/useBusinessDate';
import {useIsWide} from '../../hooks/useIsWide';
import {useMixSheet} from '../../hooks/useMixSheet';
import {type DoughFilter, DoughList} from './components/DoughList';
import {EmptyRecipes} from './components/EmptyRecipes';
import {type InitialBatch, NewBatchForm} from './components/NewBatchForm';

function describeNeed({date, neededQty, toMixQty}: MixSheet): string {
  return joinDetails(
    `${formatWeekday(date)} needs ${formatPieces(neededQty)}`,
    `${formatQty(neededQty - toMixQty)} made`,
  );
}

export function DoughScreen() {
  const isWide = useIsWide();
  const businessDate = useBusinessDate();
  const hasRecipes = useAppSelector(state => selectRecipes(state).length > 0);
  const batchCount = useAppSelector(
    state => selectUnfinishedDough(state).length,
  );
  const finishedBatches = useAppSelector(state =>
    selectFinishedDough(state, businessDate),
  );
  const readyPieceCount = useAppSelector(selectReadyPieceCount);
  const mixSheet = useMixSheet();
  const [newBatch, setNewBatch] = useState<InitialBatch | null>(null);
  const isNewBatchOpen = newBatch !== null;
  const hasBatches = batchCount + finishedBatches.length > 0;
  const isEmpty = !hasBatches && mixSheet.rows.length === 0;
  const [filter, setFilter] = useState<DoughFilter>(
    hasBatches || isEmpty ? 'all' : 'mixSheet',
  );

  /** Without an earlier batch to repeat, the form starts on the recipe that tomorrow needs most. */
  function openNewBatch(): void {
    // Any other filter could hide the batch once it has started.
    setFilter('all');
    setNewBatch(
      batchCount === 0 ? {initialRecipeId: mixSheet.rows.at(0)?.recipe.id} : {},
    );
  }

  function openMixRow({recipe, flourG}: MixRow): void {
    setNewBatch({
      initialRecipeId: recipe.id,
      initialFlourG: Math.min(flourG, MAX_FLOUR_G),
    });
  }

  const newBatchButton = hasRecipes && !isNewBatchOpen && (
    <Button
      size={isWide ? 'regular' : 'large'}
      icon="add"
      label="New batch"
      onPress={openNewBatch}
    />
  );

  return (
    <Row fill gap="none" align="stretch">
      <Screen
        title="Dough prep"
        subtitle={
          mixSheet.neededQty > 0
            ? describeNeed(mixSheet)
            : joinDetails(
                formatCount(batchCount, 'batch', 'batches'),
                `${formatCount(readyPieceCount, 'piece')} ready`,
              )
        }
        actions={
          <>
            <SyncBadge />
            {isWide && !isEmpty && newBatchButton}
          </>
        }
        mainAction={!isWide && !isEmpty && newBatchButton}>
        {!isEmpty && (
          <DoughList
            finishedBatches={finishedBatches}
            mixSheet={mixSheet}
            isPanelOpen={isNewBatchOpen}
            filter={filter}
            onChangeFilter={setFilter}
            onMix={openMixRow}
          />
        )}
        {isEmpty && !hasRecipes && <EmptyRecipes />}
        {isEmpty && hasRecipes && (
          <EmptyState
            picture={<Illustration name="bagel-plain" size={128} />}
            title="No dough in progress"
            message="Choose a recipe and a flour weight, and get every weight for the mixer.">
            {newBatchButton}
          </EmptyState>
        )}
      </Screen>
      {isNewBatchOpen && hasRecipes && (
        <NewBatchForm
          key={newBatch.initialRecipeId}
          {...newBatch}
          onClose={() => setNewBatch(null)}
        />
      )}
    </Row>
  );
}
