import {test} from '../support/fixtures';
import {scrollToEnd, startAs} from '../support/steps';

test('dough prep', async ({captureScenes}) => {
  await captureScenes({
    batches: [startAs('baker'), 'Dough'],
    batchesEnd: scrollToEnd,
    shape: /^Mark shaped:/,
    detail: ['Close', /^Details of/],
    discard: 'Discard',
    mixSheet: ['Close', 'Close', 'Mix sheet'],
    newBatch: 'New batch',
  });
});
