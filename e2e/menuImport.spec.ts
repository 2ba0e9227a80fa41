import {expect, type FileChooser, type Page} from '@playwright/test';
import {Buffer} from 'node:buffer';
import {
  chooseOption,
  fillField,
  getButton,
  openSection,
  pressButton,
  signIn,
  unlockAs,
} from './support/actions';
import {test} from './support/fixtures';

const SQUARE_EXPORT = `Token;Item Name;Variation Name;Reporting Category;Price;Tax - Sales (8.875%)
A;Café;Small;Imported;6,00;Y
B;Café;Large;Imported;8,00;Y`;

async function pickFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}

test('an imported item gets a photo and sells on a second device', async ({
  openDevice,
  demoAccount,
}) => {
  const office = await openDevice();
  await signIn(office, demoAccount);
  await unlockAs(office, 'manager');
  await openSection(office, 'Admin');

  await pressButton(office, 'Import or export');
  await pressButton(office, 'Import a menu');
  await pickFile(office, 'Choose a file', {
    name: 'catalog.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(SQUARE_EXPORT),
  });
  await pressButton(office, 'Import 2 rows');
  await expect(getButton(office, 'Columns')).toBeHidden();
  await fillField(office, 'Search items', 'cafe');
  await pressButton(office, 'Café (Large)');
  await pickFile(office, 'Choose photo', {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: await office.screenshot(),
  });
  await expect(getButton(office, 'Remove photo')).toBeVisible();
  await pressButton(office, 'Save');

  const register = await openDevice();
  await signIn(register, demoAccount);
  await unlockAs(register, 'cashier');
  await openSection(register, 'Register');
  await chooseOption(register, 'Imported');
  await expect(
    getButton(register, 'Café (Large)').locator('img'),
  ).toHaveJSProperty('naturalWidth', 512);
  await pressButton(register, 'Café (Large)');
  await pressButton(register, 'Charge $8.71');
  await pressButton(register, /^Exact/);

  await expect(register.getByText(/Order #\d+/)).toBeVisible();
});
