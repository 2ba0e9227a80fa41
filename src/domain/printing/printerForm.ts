import {z} from 'zod';
import {
  buildIntegerSchema,
  buildParsedTextSchema,
  buildRequiredTextSchema,
} from '../validation';

export const DEFAULT_PRINTER_PORT = 9100;
const MAX_PORT = 65_535;

const ADDRESS_PATTERN = /^(?:[a-z]+:\/\/)?([a-z\d.-]+)(?::(\d+))?\/?$/;
const HOST_NAME_PATTERN = /^([a-z\d][a-z\d-]*\.)*[a-z][a-z\d-]*$/;

/** Drops leading zeros, which self-test pages print and some resolvers read as octal. */
function parseIpAddress(text: string): string | null {
  const octets = text.split('.').map(Number);
  return /^\d+(\.\d+){3}$/.test(text) && octets.every(octet => octet <= 255)
    ? octets.join('.')
    : null;
}

/** Parses an IPv4 address or a host name, with an optional scheme and port. */
export function parsePrinterAddress(
  text: string,
): {host: string; port: number | null} | null {
  const match = ADDRESS_PATTERN.exec(
    text
      .trim()
      .toLowerCase()
      .replace(/\s*[.,]\s*/g, '.'),
  );
  if (!match) {
    return null;
  }
  const [, hostText, portText] = match;
  const host = HOST_NAME_PATTERN.test(hostText)
    ? hostText
    : parseIpAddress(hostText);
  const port = portText ? Number(portText) : null;
  const isPortValid = port === null || (port >= 1 && port <= MAX_PORT);
  return host && isPortValid ? {host, port} : null;
}

export const printerSchema = z
  .object({
    id: z.string(),
    name: buildRequiredTextSchema(40, 'Enter a name, such as Counter.'),
    address: buildParsedTextSchema(
      parsePrinterAddress,
      'Enter an address such as 192.168.1.50.',
    ),
    port: buildIntegerSchema(1, MAX_PORT),
    /** Characters per line: 32 on 58 mm paper, and 48 or 42 on 80 mm. */
    columnCount: z.literal([32, 42, 48]),
    receipts: z.enum(['never', 'onRequest', 'always']),
    kitchenTickets: z.enum(['never', 'whenOffline', 'always']),
    hasDrawer: z.boolean(),
  })
  .transform(({address, port, ...settings}) => ({
    ...settings,
    host: address.host,
    port: address.port ?? port,
  }));
