import {fireEvent, render, screen} from '@testing-library/react-native';
import {Keyboard, Modal} from 'react-native';
import {launchSignedInApp} from '../../../test/renderApp';
import {queryLockScreen} from '../../../test/sessionActions';
import {advanceTime, getButton, pressButton} from '../../../test/userActions';
import {ModalLayer} from './ModalLayer';

async function openItemEditor() {
  const app = await launchSignedInApp({section: 'Admin'});
  await pressButton('Coffee');
  return app;
}

function openSecondSheet() {
  return pressButton('Sales tax: Always taxed');
}

function countModals(): number {
  return screen.UNSAFE_queryAllByType(Modal).length;
}

test('stacked sheets share one native modal', async () => {
  await openItemEditor();

  await openSecondSheet();

  expect(screen.getByText('Never taxed')).toBeOnTheScreen();
  expect(countModals()).toBe(1);
});

test('a covered sheet is hidden from screen readers', async () => {
  await openItemEditor();

  await openSecondSheet();

  expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();
});

test.each(['requestClose', 'accessibilityEscape'])(
  '%s closes only the topmost sheet',
  async eventName => {
    await openItemEditor();
    await openSecondSheet();

    fireEvent(screen.getByText('Never taxed'), eventName);

    expect(screen.queryByText('Never taxed')).toBeNull();
    expect(getButton('Save')).toBeOnTheScreen();
  },
);

test('a second sheet dismisses the keyboard of the first', async () => {
  await openItemEditor();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openSecondSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe('when the app locks while a system picker is open', () => {
  /** The picker is cancelled 10 seconds after the lock. */
  async function lockBelowPicker() {
    const {platform} = await openItemEditor();
    jest
      .spyOn(platform, 'pickPhoto')
      .mockReturnValue(
        new Promise(resolve => setTimeout(() => resolve(null), 130_000)),
      );
    await pressButton('Take photo');
    await advanceTime(120_000);
  }

  // The count of open pickers is module state.
  afterEach(() => advanceTime(11_000));

  test('the sheet is hidden at once', async () => {
    await lockBelowPicker();

    expect(queryLockScreen()).toBeOnTheScreen();
    expect(
      screen.queryByText('Save', {includeHiddenElements: true}),
    ).toBeNull();
  });

  test('the modal stays mounted until the picker has closed', async () => {
    await lockBelowPicker();

    await advanceTime(10_500);
    expect(countModals()).toBe(1);
    await advanceTime(500);
    expect(countModals()).toBe(0);
  });
});

test('rejects a layer among the children of another', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});

  expect(() =>
    render(
      <ModalLayer label="Item" onClose={jest.fn()}>
        <ModalLayer label="Category" onClose={jest.fn()} />
      </ModalLayer>,
    ),
  ).toThrow('The layer "Category" is a child of another layer.');
});
