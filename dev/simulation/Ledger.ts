import type {
  OrderLine,
  Payment,
  RecordOf,
  RecordType,
} from '../../src/domain/types';

/** Money that changed hands. A refund has negative amounts. */
export type MoneyRow = Pick<
  Payment,
  'id' | 'method' | 'amountCents' | 'tipCents' | 'businessDate'
>;

export interface OrderContent {
  lines: OrderLine[];
  totalCents: number;
}

/** What the users did to one record. */
export class LedgerEntry {
  readonly history: string[] = [];
  /** The server must hold one of each field's values. */
  readonly valuesByField = new Map<string, unknown[]>();
  /** The server's state must not precede any of these. */
  readonly states = new Set<string>();
  /** When a device with a right clock first moved the record to each state. */
  readonly firstTimesByState = new Map<string, string>();
  /** Whether a device with a wrong clock has written the record since the last verification. */
  hasSkewedWrite = false;
  readonly contents: OrderContent[] = [];
  readonly removedLineIds = new Set<string>();
  readonly moneyRows = new Map<string, MoneyRow>();

  constructor(readonly type: RecordType) {}
}

class DayTotals {
  readonly tenders = {
    cash: {amountCents: 0, tipCents: 0},
    card: {amountCents: 0, tipCents: 0},
    online: {amountCents: 0, tipCents: 0},
  };
  /** Opening floats plus cash paid in, less cash paid out. */
  drawerCents = 0;
}

/** What one store's users entered and saw confirmed. It uses no sync, merge or report code. */
export class Ledger {
  /** Keyed like the app's records, as `<type>/<id>`. */
  readonly entries = new Map<string, LedgerEntry>();
  /** The dates whose totals changed since the last verification. */
  readonly changedDates = new Set<string>();
  currentOperation = {
    label: '',
    time: '',
    businessDate: '',
    isClockSkewed: false,
  };
  private readonly totalsByDate = new Map<string, DayTotals>();

  /** Records values of which the first or a concurrent one stays. */
  addValues<Type extends RecordType>(
    type: Type,
    id: string,
    fields: Partial<RecordOf<Type>>,
  ): void {
    const {valuesByField} = this.logWrite(type, id, fields);
    for (const [field, value] of Object.entries(fields)) {
      valuesByField.set(field, [...(valuesByField.get(field) ?? []), value]);
    }
  }

  /** Records values that must replace earlier ones, unless a wrong clock has made their order undefined. */
  replaceValues<Type extends RecordType>(
    type: Type,
    id: string,
    fields: Partial<RecordOf<Type>>,
  ): void {
    const entry = this.entries.get(`${type}/${id}`);
    if (
      entry &&
      !entry.hasSkewedWrite &&
      !this.currentOperation.isClockSkewed
    ) {
      Object.keys(fields).forEach(field => entry.valuesByField.delete(field));
    }
    this.addValues(type, id, fields);
  }

  addState(type: RecordType, id: string, state: string): void {
    const {time, isClockSkewed} = this.currentOperation;
    const {states, firstTimesByState} = this.logWrite(type, id, {state});
    states.add(state);
    if (!isClockSkewed && !firstTimesByState.has(state)) {
      firstTimesByState.set(state, time);
    }
  }

  addOrderContent(orderId: string, {lines, totalCents}: OrderContent): void {
    const details = {qtys: lines.map(line => line.qty), totalCents};
    const {contents, valuesByField} = this.logWrite('order', orderId, details);
    if (contents.length === 0) {
      valuesByField.set('businessDate', [this.currentOperation.businessDate]);
    }
    contents.push({lines, totalCents});
  }

  addLineRemoval(orderId: string, removedLineId: string): void {
    this.logWrite('order', orderId, {removedLineId}).removedLineIds.add(
      removedLineId,
    );
  }

  /** Idempotent by `row.id`. */
  addPayment(
    orderId: string,
    {id, method, amountCents, tipCents, businessDate}: MoneyRow,
  ): void {
    const row = {id, method, amountCents, tipCents, businessDate};
    const {moneyRows} = this.logWrite('order', orderId, row);
    if (!moneyRows.has(id)) {
      moneyRows.set(id, row);
      const tender = this.getDayTotals(businessDate).tenders[method];
      tender.amountCents += amountCents;
      tender.tipCents += tipCents;
      this.changedDates.add(businessDate);
    }
  }

  addRefund(orderId: string, row: MoneyRow): void {
    this.addPayment(orderId, negateAmounts(row));
  }

  addDrawerCash(businessDate: string, amountCents: number): void {
    this.getDayTotals(businessDate).drawerCents += amountCents;
    this.changedDates.add(businessDate);
  }

  getDayTotals(date: string): DayTotals {
    const totals = this.totalsByDate.get(date) ?? new DayTotals();
    this.totalsByDate.set(date, totals);
    return totals;
  }

  /** Starts the next verification period, without the records that can no longer change. */
  startPeriod(retainedKeys: Set<string>): void {
    this.changedDates.clear();
    for (const [key, entry] of this.entries) {
      entry.hasSkewedWrite = false;
      if (!retainedKeys.has(key)) {
        this.entries.delete(key);
      }
    }
  }

  private logWrite(type: RecordType, id: string, details: object): LedgerEntry {
    const {label, isClockSkewed} = this.currentOperation;
    const key = `${type}/${id}`;
    const entry = this.entries.get(key) ?? new LedgerEntry(type);
    this.entries.set(key, entry);
    entry.history.push(`${label} ${JSON.stringify(details)}`);
    entry.hasSkewedWrite ||= isClockSkewed;
    return entry;
  }
}

export function negateAmounts(row: MoneyRow): MoneyRow {
  // Unary minus would turn 0 into -0, which a deep comparison tells apart.
  return {...row, amountCents: 0 - row.amountCents, tipCents: 0 - row.tipCents};
}
