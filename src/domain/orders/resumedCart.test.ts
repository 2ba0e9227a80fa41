import {BAGEL, buildCart, buildContext} from '../../../test/builders';
import type {OrderLine} from '../types';
import {addLine, createLine} from './cart';
import {createOrder} from './order';
import {
  convertOrderToCart,
  extractUnsavedUnits,
  hasSameContent,
  mergeCarts,
} from './resumedCart';

const BASE = buildCart();
const EMPTIED = {...BASE, lines: []};

function editLine(fields: Partial<OrderLine>) {
  return {...BASE, lines: [{...BASE.lines[0], ...fields}]};
}

test('a cart has the same content after it is saved and resumed', () => {
  const order = createOrder(BASE, '8.875', buildContext());

  expect(hasSameContent(convertOrderToCart(order), BASE)).toBe(true);
});

test('a merge keeps the lines that each side added', () => {
  const local = addLine(BASE, createLine(BAGEL, {note: 'local'}));
  const remote = addLine(BASE, createLine(BAGEL, {note: 'remote'}));

  expect(mergeCarts(BASE, local, remote).lines.map(line => line.note)).toEqual([
    null,
    'remote',
    'local',
  ]);
});

test('a merge keeps changes to different fields, and takes the remote edit ids', () => {
  const local = {...editLine({qty: 2}), customerName: 'Priya'};
  const remote = {...editLine({note: 'No lid'}), editIds: ['edit-id']};

  expect(mergeCarts(BASE, local, remote)).toMatchObject({
    customerName: 'Priya',
    editIds: ['edit-id'],
    lines: [{qty: 2, note: 'No lid'}],
  });
});

test('the local value wins when both sides changed one field', () => {
  expect(
    mergeCarts(BASE, editLine({qty: 2}), editLine({qty: 5})).lines,
  ).toMatchObject([{qty: 2}]);
});

test('a merge keeps the allergies that each side added', () => {
  expect(
    mergeCarts(
      BASE,
      {...BASE, allergies: ['egg']},
      {...BASE, allergies: ['soy']},
    ).allergies,
  ).toEqual(['egg', 'soy']);
});

test('a removal on either side wins over an unchanged line', () => {
  expect(mergeCarts(BASE, EMPTIED, BASE).lines).toEqual([]);
  expect(mergeCarts(BASE, BASE, EMPTIED).lines).toEqual([]);
});

test('a changed line wins over a removal', () => {
  expect(mergeCarts(BASE, EMPTIED, editLine({qty: 3})).lines).toMatchObject([
    {qty: 3},
  ]);
});

test('only the units that were never saved move to a new cart', () => {
  const cart = extractUnsavedUnits(
    BASE,
    editLine({qty: 5}),
    editLine({qty: 2}),
  );

  expect(cart.lines).toMatchObject([{qty: 3}]);
  expect(cart.orderId).not.toBe(BASE.orderId);
});

test('a line that was removed elsewhere does not move to a new cart', () => {
  expect(extractUnsavedUnits(BASE, BASE, EMPTIED).lines).toEqual([]);
});
