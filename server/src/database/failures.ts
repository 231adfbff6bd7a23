import { ConnectionError, DatabaseError } from 'sequelize';

const DEADLOCK_SQLSTATE = '40P01';

/** Socket errors, then the SQLSTATE classes of connections, resources and operator intervention. */
const OUTAGE_CODE =
  /^(ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|(08|53|57)\w{3})$/;

/** `pg` gives these failures no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client .+ is not queryable)/;

function getDriverError(error: Error): Error & { code?: unknown; severity?: unknown } {
  return error instanceof DatabaseError ? error.parent : error;
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof Error && getDriverError(error).code === DEADLOCK_SQLSTATE;
}

/** Tells a database that is down, unreachable or out of connections from a fault in a query. */
export function isDatabaseUnavailable(error: Error): boolean {
  const { code, severity, message } = getDriverError(error);
  return (
    error instanceof ConnectionError ||
    severity === 'FATAL' ||
    OUTAGE_CODE.test(String(code)) ||
    OUTAGE_MESSAGE.test(message)
  );
}
