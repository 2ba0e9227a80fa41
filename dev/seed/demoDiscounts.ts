import {createId} from '../../src/domain/ids';
import type {TypedRecord} from '../../src/domain/types';

const PRESETS = [
  {name: 'Neighbor', kind: 'percent', value: 10_000},
  {name: 'Staff meal', kind: 'percent', value: 50_000},
  {name: 'Own cup', kind: 'amount', value: 25},
] as const;

export function buildDemoDiscounts(): TypedRecord[] {
  return PRESETS.map((preset, sortOrder) => ({
    type: 'discountPreset',
    record: {...preset, id: createId(), sortOrder, deletedAt: null},
  }));
}
