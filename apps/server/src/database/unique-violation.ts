import pg from 'pg';

const UNIQUE_VIOLATION_SQLSTATE = '23505';

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION_SQLSTATE &&
    error.constraint === constraintName
  );
}
