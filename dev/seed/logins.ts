import type {Role} from '../../src/domain/types';

export const DEV_PASSWORD = 'everything-bagel';
export const DEMO_EMAIL = 'demo@poppyseed.test';
export const NEW_ACCOUNT_EMAIL = 'new@poppyseed.test';
export const SEVERAL_STORES_EMAIL = 'stores@poppyseed.test';

/** The demo store's fictional staff. The first one owns the account. */
export const DEMO_STAFF: {displayName: string; role: Role; pin: string}[] = [
  {displayName: 'Dana Rosen', role: 'manager', pin: '1111'},
  {displayName: 'Sam Okafor', role: 'cashier', pin: '2222'},
  {displayName: 'Mei Tanaka', role: 'kitchen', pin: '3333'},
  {displayName: 'Luis Mendez', role: 'baker', pin: '4444'},
];
