import {expect} from '@playwright/test';
import {DEMO_STAFF} from '../../../dev/seed/logins';
import {MINUTE_MS} from '../../../src/domain/time';
import type {Role, Schemas} from '../../../src/domain/types';
import {signIn} from '../../support/actions';
import type {Device} from './Device';
import {SHARED_ACCOUNT} from './seedSharedStore';

/** A string or a pattern presses the first control with that label on the topmost layer. */
export type Step =
  string | RegExp | ((device: Device) => Promise<unknown>) | Step[];

const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'checkbox', 'switch']
  .map(role => `[role=${role}]:visible`)
  .join();

function getTopLayer({page}: Device) {
  return page.locator('#root, [role=dialog]').last();
}

function getControl(device: Device, label: string | RegExp) {
  return getTopLayer(device)
    .getByLabel(label, {exact: true})
    .and(device.page.locator(CONTROL_SELECTOR))
    .first();
}

export async function runStep(device: Device, step: Step): Promise<void> {
  if (Array.isArray(step)) {
    for (const nestedStep of step) {
      await runStep(device, nestedStep);
    }
  } else if (typeof step === 'function') {
    await step(device);
  } else {
    await getControl(device, step).click();
  }
}

export function longPressControl(label: string): Step {
  return device => getControl(device, label).click({delay: 1000});
}

export function runOnPhone(...steps: Step[]): Step {
  return device => runStep(device, device.layout === 'phone' ? steps : []);
}

export function fillFields(textsByLabel: Record<string, string>): Step {
  return Object.entries(textsByLabel).map(
    ([name, text]): Step =>
      device =>
        getTopLayer(device)
          .getByRole('textbox', {name, exact: true})
          .fill(text),
  );
}

export function waitForText(text: string | RegExp): Step {
  return ({page}) =>
    expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();
}

export function scrollToEnd(device: Device) {
  return getTopLayer(device)
    .locator('div')
    .evaluateAll(elements =>
      elements
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .forEach(element => {
          element.scrollTop = element.scrollHeight;
        }),
    );
}

export function scrollToText(text: string): Step {
  return ({page}) =>
    page
      .getByText(text, {exact: true})
      .filter({visible: true})
      .last()
      .evaluate(element => element.scrollIntoView());
}

export function chooseCsvFile(buttonLabel: string, text: string): Step {
  return async device => {
    const [chooser] = await Promise.all([
      device.page.waitForEvent('filechooser'),
      runStep(device, buttonLabel),
    ]);
    await chooser.setFiles({
      name: 'menu.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(text),
    });
  };
}

/** Restarts the app. The preview reads simulated device states from `query`. */
export function restartApp(query = ''): Step {
  return ({page}) => page.goto(`${process.env.E2E_PREVIEW_URL}/?${query}`);
}

export function signInTo(account: Schemas['Credentials']): Step {
  return ({page}) => signIn(page, account);
}

export function enterPinAs(role: Role): Step {
  const {displayName, pin} = DEMO_STAFF.find(member => member.role === role)!;
  return [new RegExp(`^${displayName}`), ...pin, 'Enter'];
}

export function unlockAs(role: Role): Step {
  return [enterPinAs(role), waitForText(/^Good (morning|afternoon|evening)/)];
}

export function triggerIdleLock({page}: Device) {
  return page.clock.setSystemTime(Date.now() + 3 * MINUTE_MS);
}

export function startAs(role: Role, account = SHARED_ACCOUNT): Step {
  return [signInTo(account), unlockAs(role)];
}

/** Goes from one Admin page to another. */
export function switchAdminPage(title: string): Step {
  return [runOnPhone('Back'), title];
}
