import {expect, type Page} from '@playwright/test';
import {runPythonModule} from '../dev/scripts/serverCommands';
import {createId} from '../src/domain/ids';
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
import {readMailedCode} from './support/mail';

const PASSWORD = 'toasted sesame 42';

function createEmail(): string {
  return `${createId()}@poppyseed.test`;
}

async function enterInvitation(page: Page, email: string) {
  const code = await readMailedCode(email, 'Your invitation to Poppyseed');
  await pressButton(page, 'I have an invitation');
  await fillField(page, 'Your e-mail', email);
  await fillField(page, 'Code', code.toLowerCase().replace('-', ' '));
  await pressButton(page, 'Continue');
  await fillField(page, 'New password', PASSWORD);
}

async function sellLemonade(page: Page) {
  await openSection(page, 'Register');
  await chooseOption(page, 'Drinks');
  await pressButton(page, 'Lemonade');
  await pressButton(page, /^Charge/);
  await pressButton(page, /^Exact/);
}

test('a franchisee goes from the chain’s invitation to a first sale', async ({
  page: adminPage,
  openDevice,
  serverUrl,
  databaseUrl,
}) => {
  const [adminEmail, email] = [createEmail(), createEmail()];
  runPythonModule(
    databaseUrl,
    'django',
    'shell',
    '--verbosity=0',
    `--command=User.objects.create_superuser("${adminEmail}", "${PASSWORD}")`,
  );
  await adminPage.goto(`${serverUrl}/admin/accounts/invitation/add/`);
  await fillField(adminPage, 'Email:', adminEmail);
  await fillField(adminPage, 'Password:', PASSWORD);
  await pressButton(adminPage, 'Log in');
  await fillField(adminPage, 'E-mail:', email);
  await pressButton(adminPage, 'Save');

  const phone = await openDevice({viewport: PHONE});
  await enterInvitation(phone, email);
  await pressButton(phone, 'Accept invitation');
  await fillField(phone, 'Store name', 'Atlantic Avenue');
  await fillField(phone, 'Tax rate', '8.875');
  await fillField(phone, 'Your name', 'Noor Haddad');
  await fillField(phone, 'PIN', '5050');
  await fillField(phone, 'Repeat PIN', '5050');
  await pressButton(phone, 'Create store');
  await pressButton(phone, 'Build your menu');
  await pressButton(phone, 'Load the starter menu');
  await sellLemonade(phone);

  await expect(phone.getByText('Order #1', {exact: true})).toBeVisible();
});

test('an invited manager joins and revokes the first device', async ({
  openDevice,
  demoAccount,
}) => {
  const email = createEmail();
  const office = await openDevice();
  await signIn(office, demoAccount);
  await unlockAs(office, 'manager');
  await openSection(office, 'Admin');
  await pressButton(office, 'Staff');
  await pressButton(office, 'Invite a manager');
  await fillField(office, 'Name', 'Noor Haddad');
  await fillField(office, 'E-mail', email);
  await pressButton(office, 'Send invitation');

  const tablet = await openDevice();
  await enterInvitation(tablet, email);
  await fillField(tablet, 'Your PIN', '5050');
  await fillField(tablet, 'Repeat PIN', '5050');
  await pressButton(tablet, 'Accept invitation');
  await expect(getButton(office, 'Noor Haddad')).toBeVisible();
  await expect(getButton(office, email)).toBeHidden();

  await pressButton(tablet, 'Noor Haddad');
  await pressDigits(tablet, '5050');
  await pressButton(tablet, 'Enter');
  await openSection(tablet, 'Admin');
  await pressButton(tablet, 'All devices');
  await pressButton(tablet, 'Device 2');
  await pressButton(tablet, 'Revoke Device 2');
  await pressButton(tablet, 'Revoke');
  await expect(tablet.getByText('1 signed in')).toBeVisible();

  await office.reload();
  await expect(
    office.getByText('This device has been signed out.'),
  ).toBeVisible();
});

test('an owner resets their password, adds a store, sells its copied menu and compares', async ({
  openDevice,
  demoAccount: {email},
}) => {
  const office = await openDevice();
  await pressButton(office, 'Forgot your password?');
  await fillField(office, 'Your e-mail', email);
  await pressButton(office, 'Send code');
  await fillField(
    office,
    'Code',
    await readMailedCode(email, 'Reset your Poppyseed password'),
  );
  await fillField(office, 'New password', PASSWORD);
  await pressButton(office, 'Change password');
  await unlockAs(office, 'manager');
  await openSection(office, 'Admin');
  await pressButton(office, 'Your stores');
  await pressButton(office, 'Add a store');
  await fillField(office, 'Store name', 'Smith Street');
  await fillField(office, 'Your password', PASSWORD);
  await pressButton(office, 'Create store');
  await expect(office.getByLabel('Orders 0', {exact: true})).toBeVisible();

  const register = await openDevice({viewport: PHONE});
  await signIn(register, {email, password: PASSWORD});
  await pressButton(register, 'Smith Street');
  await unlockAs(register, 'manager');
  await sellLemonade(register);
  await expect(register.getByText('Order #1', {exact: true})).toBeVisible();

  await chooseOption(office, 'Week');
  await expect(office.getByLabel('Orders 1', {exact: true})).toBeVisible();
});
