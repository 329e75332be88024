import pg from 'pg';
import { errorCode, OperatorError } from '../operator-error';

const OUT_OF_REACH =
  /^(ECONN(REFUSED|RESET)|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|E(HOST|NET)UNREACH|EPIPE|08...|57P0[123]|53300)$/;
const CUT_OFF = /Connection terminated|timeout exceeded when trying to connect|not queryable|^connect ENOENT/;

/** Whether the failure is the connection's, so that the same request may work in a moment. */
export function isConnectionFailure(error: unknown): boolean {
  return OUT_OF_REACH.test(errorCode(error) ?? '') || (error instanceof Error && CUT_OFF.test(error.message));
}

/** Turns the usual set-up failures into one sentence with the fix, and passes any other through. */
export function explainDatabaseFailure(error: unknown, url: string): unknown {
  const { host, port, user, database } = new pg.Client({ connectionString: url });
  const reason = error instanceof Error ? error.message : '';
  const fixes: Record<string, string> = {
    unreachable: `PostgreSQL does not answer at ${host}:${port}: start it, or set DATABASE_URL to a server that runs.`,
    '28000': `PostgreSQL does not accept the role "${user}" (${reason}): create it with \`sudo -u postgres createuser --createdb ${user}\`, or name another in DATABASE_URL.`,
    '28P01': `PostgreSQL needs the right password for "${user}": put it in DATABASE_URL or PGPASSWORD.`,
    '3D000': `The database "${database}" does not exist: create it with \`createdb ${database}\`.`,
    '42501': `The role "${user}" lacks a right (${reason}): make it the owner with \`ALTER DATABASE "${database}" OWNER TO "${user}"\`.`,
  };
  const cause = isConnectionFailure(error)
    ? 'unreachable'
    : reason.startsWith('SASL')
      ? '28P01'
      : errorCode(error);
  const fix = fixes[cause ?? ''];
  return fix ? new OperatorError(fix, { cause: error }) : error;
}
