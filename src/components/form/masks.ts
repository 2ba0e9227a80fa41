import {type MaskArray, Masks} from 'react-native-mask-input';

/** Formats a ten-digit number North American style, and leaves any other number as typed. */
export function buildPhoneMask(text = ''): MaskArray {
  const digits = text.replace(/\D/g, '');
  const isNorthAmerican =
    !text.startsWith('+') && /^[2-9]\d{0,9}$/.test(digits);
  return isNorthAmerican
    ? Masks.USA_PHONE
    : Array.from(text, () => /[\d\s()+-]/);
}

/** Allows digits and separators as typed. The library's number mask would turn 8.25 into 825. */
export function buildDecimalMask(text = ''): MaskArray {
  return Array.from(text, () => /[\d.,-]/);
}
