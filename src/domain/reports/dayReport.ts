import {sumBy} from '../collections';
import {sumAmounts, sumTips} from '../orders/balances';
import {calculateTypicalWaitMinutes} from '../orders/board';
import {calculateTaxableCents} from '../orders/totals';
import {listCashActivity, summarizeCash} from '../shifts/drawer';
import type {CashMovement, DrawerSession, Order} from '../types';
import {
  calculateAverageTicketCents,
  calculateSalesTotals,
  listHourSales,
  listItemSales,
  listSales,
} from './sales';
import {listSalesReductions} from './salesReductions';
import type {PeriodReport, TenderTotal} from './types';
import {listProductWaste, type WasteRecords} from './waste';

const TENDER_METHODS: TenderTotal['method'][] = ['cash', 'card', 'online'];

interface MoneyRecords {
  orders: Order[];
  drawerSessions: DrawerSession[];
  cashMovements: CashMovement[];
}

/** Records of any dates. */
export interface ReportRecords extends MoneyRecords, WasteRecords {
  timeZone: string;
}

/** Sums the money that moved on `date`, whatever the state of its order. */
export function sumTendersAndCash(
  {orders, drawerSessions, cashMovements}: MoneyRecords,
  date: string,
): Pick<PeriodReport, 'tenders' | 'cash'> {
  const isOnDate = (record: {businessDate: string}) =>
    record.businessDate === date;
  const activity = listCashActivity(orders, cashMovements, isOnDate);
  const tenders = TENDER_METHODS.map(method => {
    const payments = activity.payments.filter(row => row.method === method);
    const refunds = activity.refunds.filter(row => row.method === method);
    return {
      method,
      amountCents: sumAmounts(payments) - sumAmounts(refunds),
      tipCents: sumTips(payments) - sumTips(refunds),
    };
  });
  return {
    tenders,
    cash: summarizeCash(drawerSessions.filter(isOnDate), activity),
  };
}

/** Builds what the server's `get_period_report` returns for one date. */
export function buildDayReport(
  records: ReportRecords,
  date: string,
): PeriodReport {
  const sales = listSales(records.orders, date);
  const reductions = listSalesReductions(records.orders, date);
  const totals = calculateSalesTotals(records.orders, date);
  const taxableCents =
    sumBy(sales, calculateTaxableCents) -
    sumBy(reductions, reduction => reduction.taxableCents);
  const {tenders, cash} = sumTendersAndCash(records, date);
  return {
    totals,
    days: sales.length + reductions.length > 0 ? [{date, totals}] : [],
    hours: listHourSales(sales, records.timeZone),
    averageTicketCents: calculateAverageTicketCents(totals),
    refundedOrderCount: new Set(
      reductions.filter(row => row.netCents !== 0).map(row => row.orderId),
    ).size,
    taxableCents,
    exemptCents: totals.netCents - taxableCents,
    tipCents: sumBy(tenders, tender => tender.tipCents),
    typicalWaitMinutes: calculateTypicalWaitMinutes(sales),
    tenders,
    cash,
    items: listItemSales(sales, records.itemsById),
    waste: listProductWaste(records, date),
  };
}

export function isReportEmpty({
  days,
  waste,
  tenders,
  cash,
}: PeriodReport): boolean {
  return (
    days.length + waste.length === 0 &&
    tenders.every(
      tender => tender.amountCents === 0 && tender.tipCents === 0,
    ) &&
    Object.values(cash).every(cents => cents === 0)
  );
}

/** Returns the tenders that are not this period's sales or tax, such as part payments. */
export function calculateNonSalesCents({
  tenders,
  totals,
}: PeriodReport): number {
  return (
    sumBy(tenders, tender => tender.amountCents) -
    totals.netCents -
    totals.taxCents
  );
}
