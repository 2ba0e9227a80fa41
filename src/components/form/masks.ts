import type {MaskArray} from 'react-native-mask-input';

/** Each template applies to the digits that its pattern matches. "#" stands for a digit. */
const NORTH_AMERICAN_FORMATS = [
  {pattern: /^([2-9]\d{0,6})?$/, template: '###-####'},
  {pattern: /^[2-9]\d{7,9}$/, template: '(###) ###-####'},
  {pattern: /^1\d{0,10}$/, template: '# (###) ###-####'},
];

/** Formats a North American number, and keeps every digit of any other. */
export function buildPhoneMask(text = ''): MaskArray {
  if (/^[^1-9]*[+0]/.test(text)) {
    return Array.from(text, () => /[\d ()+-]/);
  }
  const digits = text.replace(/\D/g, '');
  const template =
    NORTH_AMERICAN_FORMATS.find(({pattern}) => pattern.test(digits))
      ?.template ?? '#'.repeat(digits.length);
  // The mask ends at the last digit, so a backspace always deletes a digit.
  return template
    .split('#')
    .slice(0, digits.length)
    .flatMap(separator => [...separator, /\d/]);
}

/** Allows digits and separators as typed. The library's number mask would turn 8.25 into 825. */
export function buildDecimalMask(text = ''): MaskArray {
  return Array.from(text, () => /[\d.,-]/);
}
