/** docs/reports.md defines each figure. */
import type {Schemas} from '../types';

export type PeriodReport = Schemas['PeriodReport'];
export type SalesTrend = Schemas['SalesTrend'];
export type SalesTotals = Schemas['SalesTotals'];
export type HourSales = Schemas['HourSales'];
export type ItemSales = Schemas['ItemSales'];
export type TenderTotal = Schemas['TenderTotal'];
export type ProductWaste = Schemas['ProductWaste'];

/** Business dates, both inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}
