import {addDays} from '../../src/domain/time';
import type {Schemas} from '../../src/domain/types';
import type {FakeServer} from './FakeServer';

export function attachRoyaltyRoutes(
  server: FakeServer,
  royalties: Partial<Schemas['Royalties']>,
) {
  server.routes['GET /royalties'] = () => [
    200,
    {currentWeek: null, statements: [], ...royalties},
  ];
}

/** Fees of 5% and 2%. `netSalesCents` must be a multiple of 100. */
export function buildCharge(
  weekStart: string,
  netSalesCents: number,
): Schemas['RoyaltyCharge'] {
  return {
    weekStart,
    weekEnd: addDays(weekStart, 6),
    netSalesCents,
    royaltyPct: '5.000',
    royaltyCents: (netSalesCents * 5) / 100,
    marketingPct: '2.000',
    marketingCents: (netSalesCents * 2) / 100,
    totalCents: (netSalesCents * 7) / 100,
  };
}

export function buildStatement(
  charge: Schemas['RoyaltyCharge'],
  ...adjustments: Schemas['RoyaltyCharge'][]
): Schemas['RoyaltyStatement'] {
  return {
    currency: 'USD',
    issuedAt: `${addDays(charge.weekStart, 7)}T05:30:00.000Z`,
    charge,
    adjustments,
    totalCents: adjustments.reduce(
      (sum, {totalCents}) => sum + totalCents,
      charge.totalCents,
    ),
  };
}
