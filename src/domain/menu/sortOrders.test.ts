import {listReorderedRecords} from './sortOrders';

test.each([
  ['no move', [0, 5, 9], []],
  [
    'a swap',
    [0, 1, 3, 2, 9],
    [
      {index: 2, sortOrder: 2},
      {index: 3, sortOrder: 3},
    ],
  ],
  ['a move to the top', [3, 0, 1, 2], [{index: 0, sortOrder: -1}]],
  ['a tie', [0, 1, 1], [{index: 2, sortOrder: 2}]],
])(
  'changes only the necessary records after %s',
  (_name, sortOrders, expected) => {
    const records = sortOrders.map((sortOrder, index) => ({index, sortOrder}));

    expect(listReorderedRecords(records)).toEqual(expected);
  },
);
