import {screen} from '@testing-library/react-native';
import {buildRefusal} from '../../../../test/fakeServer/FakeServer';
import {mockRoute} from '../../../../test/fakeServer/mockRoute';
import {launchSignedInApp} from '../../../../test/renderApp';
import {
  editStaffRemotely,
  getStaffMember,
} from '../../../../test/sessionActions';
import {
  fillField,
  getButton,
  pressButton,
  pressControl,
  setOnline,
} from '../../../../test/userActions';

const EMAIL = 'noor@example.test';

async function openStaffPage() {
  const app = await launchSignedInApp({section: 'Admin'});
  await pressButton('Staff');
  return app;
}

async function inviteManager({name = 'Noor Haddad', email = EMAIL} = {}) {
  await pressButton('Invite a manager');
  await fillField('Name', name);
  await fillField('E-mail', email);
  await pressButton('Send invitation');
}

test('a sent invitation is listed until it is accepted', async () => {
  const {server, serverStore} = await openStaffPage();

  await inviteManager();
  expect(screen.getByText('Noor Haddad · not accepted yet')).toBeOnTheScreen();

  server.invitations.openInvitations = [];
  await editStaffRemotely(serverStore, 'Sam Okafor', {role: 'manager'});
  expect(screen.queryByRole('button', {name: EMAIL})).toBeNull();
});

test('an existing manager is invited under their staff record', async () => {
  const {server, serverStore} = await openStaffPage();
  const postInvitation = mockRoute(server, 'POST /invitations', [201, {}]);
  await editStaffRemotely(serverStore, 'Sam Okafor', {role: 'manager'});
  await pressButton('Invite a manager');
  await pressButton('Who: Someone new');
  await pressControl('radio', 'Sam Okafor');
  await fillField('E-mail', 'sam@example.test');

  await pressButton('Send invitation');

  expect(postInvitation).toHaveBeenCalledWith({
    email: 'sam@example.test',
    displayName: 'Sam Okafor',
    staffMemberId: getStaffMember(serverStore, 'Sam Okafor').id,
    invitedById: getStaffMember(serverStore, 'Dana Rosen').id,
  });
});

test.each([
  [{name: ' '}, 'Enter a name.'],
  [{name: 'sam okafor'}, /^Someone already has this name/],
  [{email: ''}, 'Enter their e-mail address.'],
])('refuses %j at the field', async (invitee, expected) => {
  await openStaffPage();

  await inviteManager(invitee);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a refusal is shown and keeps the input', async () => {
  const {server} = await openStaffPage();
  mockRoute(
    server,
    'POST /invitations',
    buildRefusal(429, 'Too many attempts.'),
  );

  await inviteManager();

  expect(screen.getByText('Too many attempts.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
});

test('an expired invitation is renewed by resending it', async () => {
  const {server} = await openStaffPage();
  await inviteManager();
  server.invitations.openInvitations[0].isRedeemable = false;
  await pressButton('Discounts');
  await pressButton('Staff');
  await pressButton(EMAIL);
  expect(screen.getByText('Its code no longer works')).toBeOnTheScreen();

  await pressButton('Resend');

  expect(screen.getByText('Noor Haddad · not accepted yet')).toBeOnTheScreen();
});

test('withdrawal waits for a confirmation by name', async () => {
  const {server} = await openStaffPage();
  await inviteManager();
  await pressButton(EMAIL);

  await pressButton('Withdraw the invitation');
  expect(
    screen.getByText('Withdraw Noor Haddad’s invitation?'),
  ).toBeOnTheScreen();
  expect(server.invitations.openInvitations).toHaveLength(1);

  await pressButton('Withdraw');
  expect(screen.queryByRole('button', {name: EMAIL})).toBeNull();
});

test('a failed load offers a retry, which shows a skeleton', async () => {
  const {server} = await launchSignedInApp({section: 'Admin'});
  const listInvitations = mockRoute(server, 'GET /invitations', [500]);
  await pressButton('Staff');
  expect(screen.getByText('Couldn’t load invitations')).toBeOnTheScreen();

  listInvitations.mockReturnValue(new Promise(() => {}));
  await pressButton('Try again');

  expect(screen.getByLabelText('Loading invitations')).toBeOnTheScreen();
});

test('inviting is disabled offline, with the reason', async () => {
  const {platform} = await openStaffPage();

  await setOnline(platform, false);

  expect(getButton('Invite a manager')).toBeDisabled();
  expect(screen.getByText('Invitations need a connection')).toBeOnTheScreen();
});
