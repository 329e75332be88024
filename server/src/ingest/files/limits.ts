import { OperatorError } from '../../operator-error';

const MB = 2 ** 20;

/** The largest real file, a year of the nation's accidents, unpacks to under 100 MB. */
export const FILE_LIMITS = {
  downloadBytes: 512 * MB,
  downloadMs: 600_000,
  /** A plain file, or all that comes out of a packed one. */
  unpackedBytes: 1024 * MB,
  /** Workbooks and XML are held in memory whole. A workbook counts as unpacked. */
  workbookBytes: 128 * MB,
  xmlBytes: 32 * MB,
  /** One row or JSON item. */
  rowLength: 1_000_000,
  zipEntries: 5000,
  packingDepth: 3,
} as const;

export function tooLarge(
  what: string,
  limitBytes: number,
  fix = 'split it into smaller files',
): OperatorError {
  const limit = limitBytes < MB ? `${limitBytes} bytes` : `${Math.round(limitBytes / MB)} MB`;
  return new OperatorError(`${what} is larger than the limit of ${limit}: ${fix}.`);
}

export function tooLong(name: string, where: string): OperatorError {
  const limit = FILE_LIMITS.rowLength.toLocaleString('en');
  return new OperatorError(
    `${name}: ${where} is longer than the limit of ${limit} characters. Is a quote left open?`,
  );
}

export function cutOff(name: string, sign: string): OperatorError {
  return new OperatorError(`${name} is cut off (${sign}): download it again.`);
}
