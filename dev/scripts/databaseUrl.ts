// `URL` refuses libpq's socket form with a user, postgresql://user@/name.
const DATABASE_URL_PATTERN = /^(postgres(?:ql)?:\/\/[^/?]*)\/[^/?]+(\?.*)?$/;

export function validateDatabaseUrl(databaseUrl: string): void {
  if (!DATABASE_URL_PATTERN.test(databaseUrl)) {
    // The value is left out because it may hold a password.
    throw new Error(
      'DATABASE_URL must be a PostgreSQL URL with a database name, such as postgresql://user:password@localhost/poppyseed',
    );
  }
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  validateDatabaseUrl(databaseUrl);
  return databaseUrl.replace(DATABASE_URL_PATTERN, `$1/${databaseName}$2`);
}
