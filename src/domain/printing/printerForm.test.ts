import {parsePrinterAddress} from './printerForm';

test.each([
  [' 192.168.1.50 ', '192.168.1.50', null],
  ['192.168.001.050', '192.168.1.50', null],
  ['192,168,1,50', '192.168.1.50', null],
  ['192.168. 1. 50', '192.168.1.50', null],
  ['192.168.1.50:9101', '192.168.1.50', 9101],
  ['http://192.168.1.50/', '192.168.1.50', null],
  ['Kitchen-1.local', 'kitchen-1.local', null],
])('parses the address "%s"', (text, host, port) => {
  expect(parsePrinterAddress(text)).toEqual({host, port});
});

test.each([
  '',
  '192.168.1',
  '192.168.1.256',
  '192.168.1.5:0',
  '192.168.1.5:70000',
  'front counter',
])('rejects the address "%s"', text => {
  expect(parsePrinterAddress(text)).toBeNull();
});
