import {expect, type Locator, type Page} from '@playwright/test';
import {DEMO_STAFF} from '../../dev/seed/logins';
import type {Section} from '../../src/domain/permissions';
import type {Order, Role, Schemas} from '../../src/domain/types';

export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('button', {name, exact: true});
}

export async function pressButton(
  scope: Page | Locator,
  name: string | RegExp,
) {
  await getButton(scope, name).click();
}

export async function pressDigits(page: Page, digits: string) {
  for (const digit of digits) {
    await pressButton(page, digit);
  }
}

export async function chooseOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', {name, exact: true}).click();
}

export async function fillField(page: Page, label: string, text: string) {
  await page.getByRole('textbox', {name: label, exact: true}).fill(text);
}

export async function signIn(
  page: Page,
  {email, password}: Schemas['Credentials'],
) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

export async function unlockAs(page: Page, role: Role) {
  const {displayName, pin} = DEMO_STAFF.find(member => member.role === role)!;
  await pressButton(page, displayName);
  await pressDigits(page, pin);
  await pressButton(page, 'Enter');
  await expect(getButton(page, 'Enter')).toBeHidden();
}

export async function openSection(page: Page, section: Section) {
  await page.getByRole('tab', {name: section}).click();
}

/** Presses "Show QR code", and returns the URL that the code holds. */
export async function showQrCode(page: Page): Promise<string> {
  const creation = page.waitForResponse(
    response =>
      response.url().endsWith('/payments') &&
      response.request().method() === 'POST',
  );
  await pressButton(page, 'Show QR code');
  const {record}: {record: Order} = await (await creation).json();
  await expect(page.getByLabel('Payment QR code')).toBeVisible();
  return record.payments.at(-1)!.qrPayload!;
}
