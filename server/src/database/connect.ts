import pg from 'pg';
import { ConnectionError, DatabaseError, Sequelize } from 'sequelize';

/** SQLSTATEs: connection lost, rolled back, out of resources, shutting down, I/O, read-only. */
const OUTAGE_STATES = /^(0800|40|53|57|58|25006|25P03)/;

export const connect = (databaseUrl: string) =>
  new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: 10, idle: 60_000 },
    dialectOptions: {
      keepAlive: true,
      // Compiling a query that PostgreSQL expects to be long takes far longer than running it.
      options: '-c jit=off',
      // A machine that vanishes in mid-write would otherwise keep its business locked for hours.
      idle_in_transaction_session_timeout: 60_000,
    },
  });

/** The database failed, and not the request, which is worth sending again as it is. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof DatabaseError)) {
    return error instanceof ConnectionError;
  }
  const { parent } = error;
  // What doesn't come from PostgreSQL comes from the connection to it.
  return !(parent instanceof pg.DatabaseError) || OUTAGE_STATES.test(parent.code ?? '');
}
