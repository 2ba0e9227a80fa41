import {screen} from '@testing-library/react-native';
import {
  buildDough,
  buildDoughRecords,
  CLASSIC_RECIPE,
} from '../../../../test/doughBuilders';
import {launchSignedInApp} from '../../../../test/renderApp';
import {
  fillField,
  getButton,
  openSection,
  pressButton,
} from '../../../../test/userActions';
import {createId} from '../../../domain/ids';
import type {DoughBatch} from '../../../domain/types';
import {NewBatchForm} from './NewBatchForm';

const mockRenderScreen = jest.fn();
jest.mock('../DoughScreen', () => ({DoughScreen: () => mockRenderScreen()}));

const RYE_RECIPE = {...CLASSIC_RECIPE, id: createId(), name: 'Rye'};

async function renderForm(
  props: {initialRecipeId?: string; initialFlourG?: number},
  ...batches: DoughBatch[]
) {
  mockRenderScreen.mockReturnValue(
    <NewBatchForm {...props} onClose={jest.fn()} />,
  );
  await launchSignedInApp({
    section: 'Dough',
    records: [
      ...buildDoughRecords(...batches),
      {type: 'recipe', record: RYE_RECIPE},
    ],
  });
}

test('opens with the initial recipe and flour weight', async () => {
  await renderForm({initialRecipeId: RYE_RECIPE.id, initialFlourG: 2500});

  expect(getButton('Recipe: Rye')).toBeOnTheScreen();
  expect(screen.getByLabelText('Water 1.5 kg')).toBeOnTheScreen();
});

test('defaults to the recipe of the latest batch', async () => {
  await renderForm({}, buildDough('mixed', 0, {recipeId: RYE_RECIPE.id}));

  expect(getButton('Recipe: Rye')).toBeOnTheScreen();
});

test.each([
  ['Keep editing', 'Dough'],
  ['Discard', 'Home'],
])(
  'leaving with a typed weight asks, and %s shows %s',
  async (answer, expected) => {
    await renderForm({});
    await fillField('Flour weight', '12');

    await openSection('Home');
    await pressButton(answer);

    expect(screen.getByRole('tab', {name: expected})).toBeSelected();
  },
);
