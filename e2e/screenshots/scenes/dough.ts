import {test} from '../support/fixtures';
import {fillFields, scrollToEnd, startAs} from '../support/steps';
import {addOverdueDough} from '../support/storeStates';

test('dough prep', async ({captureScenes}) => {
  await captureScenes({
    batches: [startAs('baker'), 'Dough'],
    batchesEnd: scrollToEnd,
    finishedDetail: 'Classic dough #1',
    markUsed: ['Close', /^Mark used:/],
    earlyApproval: ['Cancel', /^Mark ready:/],
    shape: ['Close', /^Mark shaped:/],
    detail: ['Close', /^Details of/],
    discard: 'Discard',
    discardError: ['Discard batch', scrollToEnd],
    mixSheet: ['Close', 'Close', 'Mix sheet'],
    newBatch: 'New batch',
    recipeChoice: /^Recipe:/,
    newBatchByPieces: ['Classic dough', 'By pieces'],
    newBatchError: fillFields({'Piece count': '9000'}),
  });
});

test('overdue dough', async ({captureScenes, demoAccount}) => {
  await addOverdueDough(demoAccount);
  await captureScenes({
    overdue: [startAs('manager', demoAccount), 'Dough'],
    overdueDetail: /^Review:/,
    markReadyEarly: ['Close', /^Mark ready:/],
    emptyStep: ['Cancel', 'Mixed', /^Start proof:/],
  });
});
