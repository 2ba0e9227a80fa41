import {expect, type Page} from '@playwright/test';
import {DEMO_STAFF} from '../dev/seed/logins';
import {
  chooseOption,
  fillField,
  getButton,
  openSection,
  pressButton,
  pressDigits,
  signIn,
  unlockAs,
} from './support/actions';
import {PHONE, test} from './support/fixtures';
import {createServerSwitch} from './support/serverSwitch';

// The demo store has two earlier batches of this recipe, and 12 Egg bagels on hand.
const DOUGH_NAME = 'Egg dough #3';

async function prepareDough(baker: Page) {
  await openSection(baker, 'Dough');
  await pressButton(baker, 'New batch');
  await pressButton(baker, /^Recipe: /);
  await chooseOption(baker, 'Egg dough');
  await fillField(baker, 'Flour weight', '2');
  await pressButton(baker, 'Start batch');
  await pressButton(baker, `Start proof: ${DOUGH_NAME}`);
  await pressButton(baker, `Mark shaped: ${DOUGH_NAME}`);
  await pressButton(baker, 'Save as shaped');
  await pressButton(baker, `Move to cooler: ${DOUGH_NAME}`);
  await pressButton(baker, `Mark ready: ${DOUGH_NAME}`);
  await pressDigits(baker, DEMO_STAFF[0].pin);
  await pressButton(baker, 'Enter');
}

async function bakeAllPieces(baker: Page) {
  await openSection(baker, 'Bake');
  await pressButton(baker, 'Start Egg');
  await expect(
    baker.getByText(`${DOUGH_NAME} has 30 pieces left.`),
  ).toBeVisible();
  await pressDigits(baker, '30');
  await pressButton(baker, 'Start now');
  await expect(baker.getByRole('timer', {name: /^30 Egg/})).toBeInViewport();
  await pressButton(baker, 'Move to oven: 30 Egg');
  await pressButton(baker, 'Finish batch: 30 Egg');
  await pressDigits(baker, '2');
  await pressButton(baker, 'Add 28 to stock');
}

test('dough mixed and baked offline on one phone sells on another, and the counts agree', async ({
  openDevice,
  demoAccount,
  serverUrl,
}) => {
  const register = await openDevice({viewport: PHONE});
  await signIn(register, demoAccount);
  await unlockAs(register, 'cashier');
  await openSection(register, 'Register');
  // The grid renders the rows below the fold once it is scrolled.
  await getButton(register, 'Mark items sold out').scrollIntoViewIfNeeded();
  const eggTile = getButton(register, 'Egg');
  await expect(eggTile).toContainText('12 left');

  const baker = await openDevice({viewport: PHONE});
  const setServerReachable = await createServerSwitch(baker, serverUrl);
  await signIn(baker, demoAccount);
  await unlockAs(baker, 'baker');
  await setServerReachable(false);
  await prepareDough(baker);
  await bakeAllPieces(baker);
  await expect(baker.getByLabel('Egg: On hand')).toHaveText('40');

  await setServerReachable(true);
  await expect(eggTile).toContainText('Hot · 40');
  await eggTile.click();
  await pressButton(register, 'Increase quantity');
  await pressButton(register, 'Add · $5.00');
  await pressButton(register, /^Charge/);
  await pressButton(register, '$10');
  await pressButton(register, 'New order');

  await expect(eggTile).toContainText('Hot · 38');
  await expect(baker.getByLabel('Egg: On hand')).toHaveText('38');
});
