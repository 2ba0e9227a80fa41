import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';

test('the receipt encoder works on an engine without structuredClone', () => {
  Reflect.deleteProperty(globalThis, 'structuredClone');

  require('./polyfills');

  const bytes = new ReceiptPrinterEncoder()
    .codepage('cp437')
    .text('é')
    .encode();
  expect([...bytes]).toContain(0x82);
});
