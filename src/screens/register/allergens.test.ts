import {screen} from '@testing-library/react-native';
import {
  chooseOrderOption,
  launchRegister,
} from '../../../test/registerFixtures';
import {getButton, pressButton, pressControl} from '../../../test/userActions';

async function addSesameAllergy() {
  await chooseOrderOption('Allergies');
  await pressControl('checkbox', 'Sesame');
  await pressButton('Save');
}

test('the modifier sheet lists the allergens of the item, its options and their stock items', async () => {
  await launchRegister();
  await pressButton('Lox sandwich');
  expect(screen.getByText('Contains wheat, fish')).toBeOnTheScreen();

  await pressControl('radio', 'On sesame');
  await pressControl('checkbox', 'Butter');

  expect(
    screen.getByText('Contains wheat, sesame, milk, fish'),
  ).toBeOnTheScreen();
});

test('the modifier sheet warns once a choice has the customer’s allergen', async () => {
  await launchRegister();
  await addSesameAllergy();
  await pressButton('Lox sandwich');
  expect(screen.queryByText(/^Allergy:/)).toBeNull();

  await pressControl('radio', 'On sesame');

  expect(screen.getByText('Allergy: contains sesame')).toBeOnTheScreen();
});

test('an item without options warns in a toast', async () => {
  await launchRegister();
  await addSesameAllergy();

  await pressButton('Sesame');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Allergy: contains sesame/,
  );
});

test('an allergy marks the lines already in the cart, and is saved on the order', async () => {
  const {serverStore} = await launchRegister();
  await pressButton('Plain');
  await pressButton('Sesame');

  await addSesameAllergy();

  expect(getButton('1 × Sesame')).toHaveTextContent(/Allergy: contains sesame/);
  expect(getButton('1 × Plain')).not.toHaveTextContent(/Allergy/);
  await chooseOrderOption('Send to kitchen');
  expect(serverStore.listRecords('order')[0].allergies).toEqual(['sesame']);
});
