import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {parse as parseUuid} from 'uuid';

const TOKEN_BYTE_COUNT = 16;

/**
 * The token is a digest of the random `orderId`, so it needs no network and does not
 * disclose the id. `server/tracking/selectors.py` computes the same digest.
 */
export function buildTrackingUrl(serverUrl: string, orderId: string): string {
  const token = sha256(parseUuid(orderId)).slice(0, TOKEN_BYTE_COUNT);
  return `${serverUrl}/track/${bytesToHex(token)}`;
}
