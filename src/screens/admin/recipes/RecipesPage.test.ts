import {screen} from '@testing-library/react-native';
import {CATEGORY} from '../../../../test/builders';
import {
  buildDough,
  buildDoughRecords,
  CLASSIC_RECIPE,
} from '../../../../test/doughBuilders';
import {launchSignedInApp} from '../../../../test/renderApp';
import {addRecordsRemotely} from '../../../../test/shiftActions';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../test/userActions';
import {createMenuItem} from '../../../domain/menu/records';

async function openRecipeEditor(records = buildDoughRecords()) {
  const app = await launchSignedInApp({
    layout: 'phone',
    records,
  });
  await pressButton('Admin');
  await pressButton('Recipes');
  await pressButton('Classic');
  return app;
}

async function addIngredient(
  rowNumber: number,
  name: string,
  bakersPct: string,
) {
  await pressButton('Add ingredient');
  await fillField(`Ingredient ${rowNumber}`, name);
  await fillField(`${name} percentage`, bakersPct);
}

test('hydration and yield follow the typed percentages, with flour counted once', async () => {
  await openRecipeEditor();

  await fillField('Water percentage', '57,5');
  await addIngredient(4, 'Flour', '100');

  expect(screen.getByLabelText('Hydration 57.5%')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Per 10 kg of flour 145 pieces'),
  ).toBeOnTheScreen();
});

test.each([
  {name: 'Sir Lancelot', bakersPct: '80', isFlour: true, pieceCount: 148},
  {
    name: 'Malted barley flour',
    bakersPct: '2',
    isFlour: false,
    pieceCount: 150,
  },
])(
  'the switch overrides what the name $name suggests',
  async ({pieceCount, ...ingredient}) => {
    const {serverStore} = await openRecipeEditor();
    await addIngredient(4, ingredient.name, ingredient.bakersPct);

    await pressControl('switch', 'Part of the flour');
    expect(
      screen.getByLabelText(`Per 10 kg of flour ${pieceCount} pieces`),
    ).toBeOnTheScreen();
    await pressButton('Save');

    expect(serverStore.listRecords('recipe')[0].ingredients).toStrictEqual([
      ...CLASSIC_RECIPE.ingredients,
      ingredient,
    ]);
  },
);

test('the error of a flour blend clears when another of its rows is corrected', async () => {
  await openRecipeEditor();
  await addIngredient(4, 'Bread flour', '100');
  await addIngredient(5, 'Rye flour', '20');
  await pressButton('Save');
  expect(screen.getByText(/^The flours add up to 120%/)).toBeOnTheScreen();

  await fillField('Bread flour percentage', '80');

  expect(screen.queryByText(/^The flours add up/)).not.toBeOnTheScreen();
  expect(screen.getByText('Bread flour 80% + Rye flour 20%')).toBeOnTheScreen();
});

test('removing an ingredient keeps the other rows', async () => {
  const {serverStore} = await openRecipeEditor();

  await pressButton('Remove Salt');
  await pressButton('Save');

  expect(serverStore.listRecords('recipe')[0].ingredients).toEqual([
    {name: 'Water', bakersPct: '60'},
    {name: 'Yeast', bakersPct: '1'},
  ]);
});

test('an edit keeps what another device changed while the sheet was open', async () => {
  const {serverStore} = await openRecipeEditor();
  await addRecordsRemotely(serverStore, [
    {type: 'recipe', record: {...CLASSIC_RECIPE, pieceWeightG: 120}},
  ]);

  await fillField('Name', 'House');
  await pressButton('Save');

  expect(serverStore.listRecords('recipe')).toMatchObject([
    {name: 'House', pieceWeightG: 120},
  ]);
});

test('a recipe in use names its items and batches and cannot be deleted', async () => {
  const item = createMenuItem({
    name: 'Sesame',
    priceCents: 250,
    categoryId: CATEGORY.id,
    recipeId: CLASSIC_RECIPE.id,
  });

  await openRecipeEditor([
    ...buildDoughRecords(buildDough('shaped')),
    {type: 'menuItem', record: item},
  ]);

  expect(
    screen.getByText('Menu items: Sesame\nDough in progress: Classic #1'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Delete recipe')).not.toBeOnTheScreen();
});

test('a recipe with only finished batches is deleted after confirmation', async () => {
  const {serverStore} = await openRecipeEditor(
    buildDoughRecords(buildDough('used')),
  );

  await pressButton('Delete recipe');
  await pressButton('Delete');

  expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
  expect(serverStore.listRecords('recipe')[0].deletedAt).toBe(
    '2026-01-16T14:00:00.000Z',
  );
});
