import {z} from 'zod';
import {isValidPin} from './pin';
import {buildRequiredTextSchema} from './validation';

export const staffNameSchema = buildRequiredTextSchema(60, 'Enter a name.');

const INVALID_PIN_MESSAGE = 'Use 4 to 6 digits.';
export const pinSchema = z.string().refine(isValidPin, INVALID_PIN_MESSAGE);
export const optionalPinSchema = z
  .string()
  .refine(pin => pin === '' || isValidPin(pin), INVALID_PIN_MESSAGE);

export const NAME_TAKEN_MESSAGE =
  'Someone already has this name. Add a last name or an initial.';
