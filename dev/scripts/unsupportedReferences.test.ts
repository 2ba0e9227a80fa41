import {findUnsupportedReferences} from './unsupportedReferences';

test.each([
  ['new TextDecoder()', 'TextDecoder'],
  ['Buffer.from("a")', 'Buffer'],
  ['new Intl.RelativeTimeFormat()', 'Intl.RelativeTimeFormat'],
  ['[2, 1].toSorted()', '*.toSorted'],
  ['crypto.randomUUID()', 'crypto.randomUUID'],
  ['/a/v', 'RegExp flag v'],
])('reports %s', (code, expectedName) => {
  expect(findUnsupportedReferences(code, () => 'src/a.ts')).toEqual([
    `src/a.ts: ${expectedName}`,
  ]);
});

test.each([
  'new TextEncoder()',
  'crypto.getRandomValues(new Uint8Array(1))',
  '(function (Buffer) { Buffer.from("a"); })',
  'typeof document !== "undefined" && document.title',
])('accepts %s', code => {
  expect(findUnsupportedReferences(code, () => 'src/a.ts')).toEqual([]);
});

test('a typeof guard covers only its own file', () => {
  expect(
    findUnsupportedReferences(
      'typeof Worker;\nnew Worker();',
      ({line}) => `src/${line}.ts`,
    ),
  ).toEqual(['src/2.ts: Worker']);
});

test('a reviewed reference covers only its own package', () => {
  const sourcePaths = ['node_modules/qrcode/a.js', 'node_modules/other/a.js'];

  expect(
    findUnsupportedReferences(
      'document;\ndocument;',
      ({line}) => sourcePaths[line - 1],
    ),
  ).toEqual(['node_modules/other/a.js: document']);
});
