import { DatabaseError, QueryTypes, Sequelize, type Transaction } from 'sequelize';
import { defineModels, type Models } from './models/index.js';

export type { Transaction };

const DEADLOCK_SQLSTATE = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

export interface Database extends Models {
  sequelize: Sequelize;
  /** Runs SQL with `$name` bind parameters and returns its rows. */
  query<Row extends object>(
    sql: string,
    bind?: Record<string, unknown>,
    transaction?: Transaction,
  ): Promise<Row[]>;
  /** Runs `operation` in a transaction, and again after a deadlock. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Holds the advisory lock `name` until `transaction` ends. */
  acquireLock(name: string, transaction: Transaction): Promise<void>;
  close(): Promise<void>;
}

function isDeadlock(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    'code' in error.parent &&
    error.parent.code === DEADLOCK_SQLSTATE
  );
}

export function openDatabase(databaseUrl: string, poolSize: number): Database {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: poolSize, acquire: 8000 },
    define: { underscored: true, timestamps: false },
  });

  return {
    ...defineModels(sequelize),
    sequelize,
    query: (sql, bind, transaction) =>
      sequelize.query(sql, { bind, transaction, type: QueryTypes.SELECT }),
    async runTransaction(operation) {
      for (let attemptCount = 1; ; attemptCount++) {
        try {
          return await sequelize.transaction(operation);
        } catch (error) {
          if (!isDeadlock(error) || attemptCount === MAX_TRANSACTION_ATTEMPTS) throw error;
        }
      }
    },
    async acquireLock(name, transaction) {
      await sequelize.query('SELECT pg_advisory_xact_lock(hashtextextended($name, 0))', {
        bind: { name },
        transaction,
      });
    },
    close: () => sequelize.close(),
  };
}
