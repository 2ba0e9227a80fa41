import {screen} from '@testing-library/react-native';
import {expectLabel, expectText} from '../../test/assertions';
import {launchBakePlan} from '../../test/bakeActions';
import {
  buildCountRecord,
  buildOvenRecord,
  YESTERDAY,
} from '../../test/bakeBuilders';
import {launchCheckout} from '../../test/checkoutActions';
import {launchRegister} from '../../test/registerFixtures';
import {launchSignedInApp, switchLayout} from '../../test/renderApp';
import {buildDrawerSession} from '../../test/shiftBuilders';
import {
  fillField,
  pressButton,
  pressControl,
  pressDigits,
} from '../../test/userActions';

describe('a rotation between the phone and tablet layouts keeps', () => {
  test('the cash received', async () => {
    await launchCheckout({layout: 'phone'});
    await pressDigits('500');

    await switchLayout('tablet');

    expectLabel('Cash received $5.00');
  });

  test('a customer typed over the cart sheet', async () => {
    await launchRegister({layout: 'phone'});
    await pressButton('Coffee');
    await pressButton('View order');
    await pressButton('Add customer');
    await fillField('Name', 'Priya');

    await switchLayout('tablet');

    expect(screen.getByDisplayValue('Priya')).toBeOnTheScreen();
  });

  test('a drawer count in Close day', async () => {
    await launchSignedInApp({
      records: [{type: 'drawerSession', record: buildDrawerSession()}],
    });
    await pressButton('Close day');
    await pressButton('Removed device');
    await pressDigits('2');

    await switchLayout('phone');

    expectText('Save count of $200.00');
  });

  test('the pieces lost in the oven', async () => {
    await launchBakePlan([buildOvenRecord(48, '08:50')]);
    await pressButton('Finish batch: 48 Plain');
    await pressDigits('3');

    await switchLayout('tablet');

    expectText('Add 45 to stock');
  });

  test('the decisions on leftovers', async () => {
    await launchBakePlan([buildCountRecord(12, '15:00', {date: YESTERDAY})]);
    await pressButton('Review leftovers');
    await pressControl('radio', 'Waste');

    await switchLayout('tablet');

    expectText('0 to carry over · 12 to waste');
  });
});
