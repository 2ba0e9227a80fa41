import {z} from 'zod';
import {CURRENCIES} from './currencies';
import {parseTaxRate} from './tax';
import type {Currency, DayHours} from './types';
import {
  buildIntegerSchema,
  buildParsedTextSchema,
  buildRequiredTextSchema,
} from './validation';

export const storeDetailsSchema = z.object({
  name: buildRequiredTextSchema(80, 'Enter the store’s name.'),
  taxRatePct: buildParsedTextSchema(
    parseTaxRate,
    'Enter a rate from 0 to 99.999, such as 8.875.',
  ),
  currency: z.enum(Object.keys(CURRENCIES) as Currency[]),
  timeZone: z.string(),
});

export const openingHoursSchema = z.object({
  openingHours: z.array(z.custom<DayHours>()),
});

export const orderSettingsSchema = z.object({
  lateThresholdMin: buildIntegerSchema(1, 240),
  dayStartHour: z.number(),
  scheduledLeadMin: buildIntegerSchema(0, 720),
  autoCompleteOrders: z.boolean(),
});

/** The settings that store setup does not ask for. */
export const DEFAULT_STORE_SETTINGS = {
  lateThresholdMin: 10,
  dayStartHour: 0,
  scheduledLeadMin: 30,
  autoCompleteOrders: false,
};
