import {useState} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Illustration} from '../../components/illustrations/Illustration';
import {Row} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {formatCount, joinDetails} from '../../domain/text';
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
import {DoughList} from './components/DoughList';
import {EmptyRecipes} from './components/EmptyRecipes';
import {NewBatchForm} from './components/NewBatchForm';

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
  const [isNewBatchOpen, setIsNewBatchOpen] = useState(false);
  const isEmpty = batchCount + finishedBatches.length === 0;

  const newBatchButton = hasRecipes && !isNewBatchOpen && (
    <Button
      size={isWide ? 'regular' : 'large'}
      icon="add"
      label="New batch"
      onPress={() => setIsNewBatchOpen(true)}
    />
  );

  return (
    <Row fill gap="none" align="stretch">
      <Screen
        title="Dough prep"
        subtitle={joinDetails(
          formatCount(batchCount, 'batch', 'batches'),
          `${formatCount(readyPieceCount, 'piece')} ready`,
        )}
        actions={
          <>
            <SyncBadge />
            {isWide && !isEmpty && newBatchButton}
          </>
        }
        footer={!isWide && !isEmpty && newBatchButton}>
        {!isEmpty && (
          <DoughList
            finishedBatches={finishedBatches}
            isPanelOpen={isNewBatchOpen}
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
        <NewBatchForm onClose={() => setIsNewBatchOpen(false)} />
      )}
    </Row>
  );
}
