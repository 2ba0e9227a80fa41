import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {Button} from '../../../components/Button';
import {listChoices} from '../../../components/choices';
import {SelectField} from '../../../components/form/SelectField';
import {Column} from '../../../components/layout';
import {Sheet} from '../../../components/overlays/Sheet';
import {showToast} from '../../../components/overlays/toasts';
import {
  DISCARD_EDITS,
  useConfirm,
} from '../../../components/overlays/useConfirm';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {formatPieces} from '../../../domain/forecast/labels';
import {
  type BatchSize,
  type BatchUnit,
  convertBatchSize,
  createBatchSize,
  describeSizeLimits,
  parseFlourG,
  stepBatchSize,
} from '../../../domain/production/batchSize';
import {calculateExpectedPieces} from '../../../domain/production/recipe';
import {startDoughBatch} from '../../../features/dough/thunks';
import {
  selectRecipes,
  selectUnfinishedDough,
} from '../../../features/production/selectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useIsMedium, useIsWide} from '../../../hooks/useIsWide';
import {useAppNavigation} from '../../../navigation/routes';
import {AmountField} from './AmountField';
import {DockedPanel} from './DockedPanel';
import {WeightTable} from './WeightTable';
import {YieldCard} from './YieldCard';

const DEFAULT_FLOUR_G = 10_000;
const UNIT_CHOICES = listChoices<BatchUnit>({
  kg: 'By flour',
  pieces: 'By pieces',
});

export interface InitialBatch {
  initialRecipeId?: string;
  initialFlourG?: number;
}

interface NewBatchFormProps extends InitialBatch {
  onClose(): void;
}

/** A docked panel on a tablet and a sheet on a phone. Requires at least one recipe. */
export function NewBatchForm({
  initialRecipeId,
  initialFlourG = DEFAULT_FLOUR_G,
  onClose,
}: NewBatchFormProps) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const navigation = useAppNavigation();
  // A phone needs the footer's height for the weights.
  const isYieldInFooter = useIsMedium();
  const Container = useIsWide() ? DockedPanel : Sheet;
  const isKeyboardVisible = useIsKeyboardVisible();
  const {isRunning, runAction} = useAsyncAction('Batch not started');
  const recipes = useAppSelector(selectRecipes);
  const latestRecipeId = useAppSelector(
    state => selectUnfinishedDough(state).at(-1)?.recipeId,
  );
  const [recipeId, setRecipeId] = useState(initialRecipeId ?? latestRecipeId);
  const [editedSize, setEditedSize] = useState<BatchSize | null>(null);

  const recipe = recipes.find(({id}) => id === recipeId) ?? recipes[0];
  const size = editedSize ?? createBatchSize('kg', initialFlourG);
  const flourG = parseFlourG(recipe, size);
  const yieldCard = <YieldCard formula={recipe} flourG={flourG} />;

  // Unlike a sheet, the docked panel leaves the rail and the back button in reach.
  usePreventRemove(editedSize !== null, async ({data}) => {
    if (await confirm(DISCARD_EDITS)) {
      navigation.dispatch(data.action);
    }
  });

  async function startBatch(): Promise<void> {
    if (flourG !== null) {
      await dispatch(startDoughBatch(recipe, flourG));
      showToast({tone: 'success', title: `${recipe.name} is on the bench`});
      onClose();
    }
  }

  async function requestClose(): Promise<void> {
    if (editedSize === null || (await confirm(DISCARD_EDITS))) {
      onClose();
    }
  }

  return (
    <Container
      title="New batch"
      subtitle={
        isYieldInFooter || flourG === null
          ? 'Weights update as you type'
          : `Makes ${formatPieces(calculateExpectedPieces(recipe, flourG))}`
      }
      onClose={requestClose}
      footer={
        <>
          {isYieldInFooter && !isKeyboardVisible && yieldCard}
          <Button
            size="large"
            label="Start batch"
            disabled={flourG === null}
            busy={isRunning}
            onPress={() => runAction(startBatch)}
          />
        </>
      }>
      <Column gap="sm">
        <SelectField
          label="Recipe"
          choices={recipes.map(({id, name}) => ({value: id, label: name}))}
          value={recipe.id}
          onChange={setRecipeId}
        />
        <SegmentedControl
          label="Batch size"
          choices={UNIT_CHOICES}
          value={size.unit}
          onChange={unit => setEditedSize(convertBatchSize(recipe, size, unit))}
        />
        <AmountField
          {...size}
          label={size.unit === 'kg' ? 'Flour weight' : 'Piece count'}
          error={
            flourG === null ? describeSizeLimits(recipe, size.unit) : undefined
          }
          onChangeText={text => setEditedSize({...size, text})}
          onStep={direction =>
            setEditedSize(stepBatchSize(recipe, size, direction))
          }
        />
      </Column>
      <WeightTable formula={recipe} flourG={flourG} />
      {!isYieldInFooter && yieldCard}
    </Container>
  );
}
