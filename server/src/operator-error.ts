/** A failure that whoever runs the software can mend. Its message names the cause and the fix; no trace is shown. */
export class OperatorError extends Error {}

/** Runs a program's main function, and ends the process with a plain message if it fails. */
export function runProgram(main: () => Promise<unknown>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  });
}

/** The `code` of a system or PostgreSQL error. */
export function errorCode(error: unknown): string | undefined {
  const code = (error as { code?: unknown } | null)?.code;
  return typeof code === 'string' ? code : undefined;
}
