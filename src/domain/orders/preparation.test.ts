import {buildPaidOrder, COFFEE} from '../../../test/builders';
import type {Order} from '../types';
import {createLine} from './cart';
import {needsPreparation} from './preparation';

const ITEMS_BY_ID = new Map([[COFFEE.id, {...COFFEE, madeToOrder: false}]]);
const WARMED = {
  optionId: 'warmed',
  name: 'Warmed',
  priceDeltaCents: 0,
  isPreparation: true,
  stockItemId: null,
};

test('a takeout order of ready-made items needs no preparation', () => {
  expect(needsPreparation(buildPaidOrder(), ITEMS_BY_ID)).toBe(false);
});

test.each<[string, Partial<Order>]>([
  ['a note', {lines: [createLine(COFFEE, {note: 'Half full'})]}],
  [
    'a preparation option',
    {lines: [createLine(COFFEE, {modifiers: [WARMED]})]},
  ],
  ['an unknown item', {lines: [createLine({...COFFEE, id: 'unknown'})]}],
  ['a phone pickup', {type: 'phone_pickup'}],
  ['a due time', {dueAt: '2026-01-17T14:00:00.000Z'}],
  ['an allergy', {allergies: ['sesame']}],
  ['a queued kitchen state', {kitchenState: 'queued'}],
])('an order with %s needs preparation', (_name, fields) => {
  expect(needsPreparation({...buildPaidOrder(), ...fields}, ITEMS_BY_ID)).toBe(
    true,
  );
});
