import { readFile } from 'node:fs/promises';
import { Logger, runMigrations } from 'graphile-worker';
import { ConnectionError, QueryTypes } from 'sequelize';
import { Umzug } from 'umzug';
import { SetupError } from '../settings';
import { connect } from './connect';

/** Applies every pending migration or none. Servers that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  const sequelize = connect(databaseUrl);
  try {
    await sequelize.transaction(async transaction => {
      const run = async (sql: string, bind?: string[]) => {
        await sequelize.query(sql, { bind, transaction });
      };
      await run(`SELECT pg_advisory_xact_lock(hashtext('migrations'))`);
      await run('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
      await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
      const applied = await sequelize.query<{ name: string }>('SELECT name FROM migrations', {
        type: QueryTypes.SELECT,
        transaction,
      });
      await new Umzug({
        migrations: {
          glob: ['migrations/*.sql', { cwd: import.meta.dirname }],
          resolve: ({ name, path = '' }) => ({
            name,
            up: async () => run(await readFile(path, 'utf8')),
          }),
        },
        // Umzug's own storage would log outside the transaction.
        storage: {
          executed: async () => applied.map(({ name }) => name),
          logMigration: ({ name }) => run('INSERT INTO migrations VALUES ($1)', [name]),
          unlogMigration: ({ name }) => run('DELETE FROM migrations WHERE name = $1', [name]),
        },
        logger: undefined,
      }).up();
    });
  } catch (error) {
    throw error instanceof ConnectionError
      ? new SetupError(`Set DATABASE_URL to a PostgreSQL database that answers: ${error.message}`)
      : error;
  } finally {
    await sequelize.close();
  }
}
