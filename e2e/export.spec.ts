import {expect} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import Papa from 'papaparse';
import {
  chooseOption,
  openSection,
  pressButton,
  signIn,
  unlockAs,
} from './support/actions';
import {test} from './support/fixtures';

test('a manager downloads today’s orders, which add up to the report', async ({
  openDevice,
  demoAccount,
}) => {
  const page = await openDevice();
  await signIn(page, demoAccount);
  await unlockAs(page, 'manager');
  await openSection(page, 'Reports');
  await pressButton(page, 'Export');
  await chooseOption(page, 'Orders');
  await pressButton(page, 'Create file');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download'),
  ]);

  expect(download.suggestedFilename()).toMatch(
    /-orders-[\d-]+-to-[\d-]+\.csv$/,
  );
  const {data: rows} = Papa.parse<Record<string, string>>(
    await readFile(await download.path(), 'utf8'),
    {header: true, skipEmptyLines: true},
  );
  const grossSales = rows
    .reduce((sum, row) => sum + Number(row['Gross sales']), 0)
    .toLocaleString('en-US', {style: 'currency', currency: 'USD'});
  expect(rows.length).toBeGreaterThan(0);
  await pressButton(page, 'Close');
  await expect(
    page.getByLabel(`Gross sales ${grossSales}`).last(),
  ).toBeVisible();
});
