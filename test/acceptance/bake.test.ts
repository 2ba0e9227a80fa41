import {expectLabel} from '../assertions';
import {launchBakePlan} from '../bakeActions';
import {pressButton, pressDigits} from '../userActions';

test('acceptance 9: par 60 with 12 on hand gives 48 to bake, and a finished batch of 48 makes 60', async () => {
  await launchBakePlan([], {layout: 'tablet'});
  await pressButton('Count Plain');
  await pressDigits('12');
  await pressButton('Save count');

  expectLabel('Plain: Par 60');
  expectLabel('Plain: On hand 12');
  expectLabel('Plain: To bake 48');

  await pressButton('Start bake batch');
  await pressButton('Start now');
  await pressButton('Move to oven: 48 Plain');
  await pressButton('Finish batch: 48 Plain');
  await pressButton('Add 48 to stock');

  expectLabel('Plain: On hand 60');
  expectLabel('Plain: Baked 48');
  expectLabel('Plain: To bake 0');
});
