import {replaceDatabaseName, validateDatabaseUrl} from './databaseUrl';

test.each([
  ['postgresql://localhost/shop', 'postgresql://localhost/scratch'],
  ['postgres://ada:pw@[::1]:5433/shop', 'postgres://ada:pw@[::1]:5433/scratch'],
  ['postgresql:///shop', 'postgresql:///scratch'],
  [
    'postgresql://ada@/shop?host=/run/postgresql',
    'postgresql://ada@/scratch?host=/run/postgresql',
  ],
])('replaces only the database name of %s', (databaseUrl, expectedUrl) => {
  expect(replaceDatabaseName(databaseUrl, 'scratch')).toBe(expectedUrl);
});

test.each([
  'postgresql://localhost',
  'postgresql://localhost/',
  'postgresql://localhost?host=/run/postgresql',
  'mysql://localhost/shop',
  'host=localhost dbname=shop',
  '',
])('refuses "%s" with a message that names DATABASE_URL', databaseUrl => {
  expect(() => validateDatabaseUrl(databaseUrl)).toThrow(
    'DATABASE_URL must be a PostgreSQL URL with a database name',
  );
});
