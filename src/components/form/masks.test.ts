import {formatWithMask} from 'react-native-mask-input';
import {buildDecimalMask, buildPhoneMask} from './masks';

function maskPhone(text: string) {
  return formatWithMask({text, mask: buildPhoneMask}).masked;
}

test.each([
  ['2125550123', '(212) 555-0123'],
  ['212.555.0123', '(212) 555-0123'],
  ['5550123', '555-0123'],
  ['1-212-555-0123', '1 (212) 555-0123'],
  ['+1 212 555 0123', '+1 212 555 0123'],
  ['+44 20 7946 0958', '+44 20 7946 0958'],
  ['020 7946 0958', '020 7946 0958'],
  ['442079460958', '442079460958'],
])('formats the phone number %j as %j, pasted or typed', (text, expected) => {
  expect(maskPhone(text)).toBe(expected);
  expect([...text].reduce((value, key) => maskPhone(value + key), '')).toBe(
    expected,
  );
});

test.each([
  ['(212) 555-01', '212-5550'],
  ['212-5', '212'],
  ['1 (212) 5', '1 (212'],
  ['1 (2', '1'],
  ['2', ''],
])('backspace on %j gives %j', (text, expected) => {
  expect(maskPhone(text.slice(0, -1))).toBe(expected);
});

test.each([
  ['8.25', '8.25'],
  ['8,25 %', '8,25'],
  ['$8.71', '8.71'],
])('masks the decimal %j as %j', (text, expected) => {
  expect(formatWithMask({text, mask: buildDecimalMask}).masked).toBe(expected);
});
