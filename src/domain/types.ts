import type {components} from '../services/schema';

export type Schemas = components['schemas'];

export type Store = Schemas['Store'];
export type DayHours = Schemas['DayHours'];
export type Currency = Store['currency'];
export type Device = Schemas['Device'];
export type StaffMember = Schemas['StaffMember'];
export type Role = StaffMember['role'];

export type Category = Schemas['Category'];
export type MenuItem = Schemas['MenuItem'];
export type IllustrationName = MenuItem['illustration'];
export type ModifierGroup = Schemas['ModifierGroup'];
export type ModifierOption = Schemas['ModifierOption'];
export type Allergen = MenuItem['allergens'][number];
export type TaxClass = MenuItem['taxClass'];
export type DiscountPreset = Schemas['DiscountPreset'];

export type Order = Schemas['Order'];
export type OrderState = Order['state'];
export type OrderType = Order['type'];
export type OrderLine = Schemas['OrderLine'];
export type LineModifier = Schemas['LineModifier'];
export type Payment = Schemas['Payment'];
export type Refund = Schemas['Refund'];
export type Discount = Schemas['Discount'];

export type Recipe = Schemas['Recipe'];
export type Formula = Schemas['Formula'];
export type Ingredient = Schemas['Ingredient'];
export type DoughBatch = Schemas['DoughBatch'];
export type DoughState = DoughBatch['state'];
export type BakeBatch = Schemas['BakeBatch'];
export type StockCount = Schemas['StockCount'];

export type DrawerSession = Schemas['DrawerSession'];
export type CashMovement = Schemas['CashMovement'];
export type TimeEntry = Schemas['TimeEntry'];

export type Change = Schemas['Change'];
export type ChangeResult = Schemas['ChangeResult'];
export type ConfirmedRecord = Schemas['ConfirmedRecord'];
export type RecordType = ConfirmedRecord['type'];
export type RecordOf<Type extends RecordType> = Extract<
  ConfirmedRecord,
  {type: Type}
>['record'];
export type TypedRecord = {
  [Type in RecordType]: {type: Type; record: RecordOf<Type>};
}[RecordType];

/** Who performs an action, where and when. Domain functions stamp it on records. */
export interface ActionContext {
  /** An ISO 8601 timestamp in UTC, corrected to the server's clock. */
  now: string;
  businessDate: string;
  staffId: string;
  deviceId: string;
}
