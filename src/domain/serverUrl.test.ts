import {parseServerUrl} from './serverUrl';

test.each([
  ['pos.example.test', 'https://pos.example.test'],
  [' HTTPS://Pos.Example.test/ ', 'https://pos.example.test'],
  ['http://192.0.2.1:8000', 'http://192.0.2.1:8000'],
  ['example.test/Pos/', 'https://example.test/Pos'],
])('parses %j as %s', (text, expected) => {
  expect(parseServerUrl(text)).toBe(expected);
});

test.each([
  '',
  'https://',
  'my server',
  'ftp://example.test',
  'dana@example.test',
  'example.test?store=1',
  'example.test:port',
])('refuses %j', text => {
  expect(parseServerUrl(text)).toBeNull();
});
