import {screen} from '@testing-library/react-native';
import {buildPaidOrder} from '../../test/builders';
import {launchSignedInApp, switchLayout} from '../../test/renderApp';
import {pressButton} from '../../test/userActions';

test('Reports has its own tab on an upright tablet, and falls under Home on a phone', async () => {
  await launchSignedInApp({layout: 'uprightTablet'});
  await pressButton('Reports');
  expect(screen.getByRole('tab', {name: 'Reports'})).toBeSelected();

  await switchLayout('phone');

  expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
});

test('an upright tablet shows the three open columns of the board together', async () => {
  await launchSignedInApp({
    layout: 'uprightTablet',
    section: 'Orders',
    records: [{type: 'order', record: buildPaidOrder()}],
  });

  expect(
    screen
      .getAllByLabelText(/ column$/)
      .map(column => column.props['aria-label']),
  ).toEqual(['Paid column', 'In progress column', 'Ready column']);
});
