import {verifyPin} from './pin';
import {
  createStaffMember,
  editStaffMember,
  isNameTaken,
  type StaffEdit,
} from './staff';

const CREATED_AT = '2026-01-16T14:00:00.000Z';
const EDITED_AT = '2026-01-16T15:00:00.000Z';
const EDIT: StaffEdit = {
  displayName: 'José Luna',
  role: 'cashier',
  active: true,
  pin: '',
};
const MEMBER = createStaffMember({...EDIT, pin: '2222'}, CREATED_AT);

test('a new member is active and has a hash instead of the PIN', () => {
  expect(MEMBER).toEqual({
    id: expect.any(String),
    authUserId: null,
    displayName: 'José Luna',
    role: 'cashier',
    pinHash: expect.stringMatching(/^pbkdf2_sha256\$/),
    active: true,
    activeUpdatedAt: CREATED_AT,
  });
});

test('a role change keeps the PIN and activeUpdatedAt', () => {
  expect(editStaffMember(MEMBER, {...EDIT, role: 'baker'}, EDITED_AT)).toEqual({
    ...MEMBER,
    role: 'baker',
  });
});

test('a new PIN replaces the hash', () => {
  const {pinHash} = editStaffMember(MEMBER, {...EDIT, pin: '9876'}, EDITED_AT);

  expect(verifyPin('9876', pinHash)).toBe(true);
});

test.each([
  [EDITED_AT, EDITED_AT],
  ['2026-01-16T13:00:00.000Z', '2026-01-16T14:00:00.001Z'],
])('deactivation at %s sets activeUpdatedAt to %s', (now, expected) => {
  expect(editStaffMember(MEMBER, {...EDIT, active: false}, now)).toMatchObject({
    active: false,
    activeUpdatedAt: expected,
  });
});

test('a name is taken whatever its case, accents and spacing', () => {
  expect(isNameTaken('jose  LUNA', [MEMBER])).toBe(true);
});

test('the name of an inactive member is not taken', () => {
  expect(isNameTaken('José Luna', [{...MEMBER, active: false}])).toBe(false);
});
