import which from 'which';

export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}
