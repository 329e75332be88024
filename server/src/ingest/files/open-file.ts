import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { errorCode, OperatorError } from '../../operator-error';
import { isWebAddress } from '../web-address';
import { download } from './download';
import { FILE_LIMITS, tooLarge } from './limits';

type Bytes = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** A path, an http(s) address, or bytes under a name, such as what `download` returns. */
export type FileSource = string | { name: string; body: Bytes };

/** Bytes on disk, which can be read any number of times. Whoever opens one closes its handle. */
export interface OpenFile {
  name: string;
  size: number;
  handle: FileHandle;
}

export async function openFile(source: FileSource, signal?: AbortSignal): Promise<OpenFile> {
  if (typeof source !== 'string') return spool(source.name, source.body, FILE_LIMITS.unpackedBytes, signal);
  if (isWebAddress(source)) return openFile(await download(source, { signal }), signal);

  const handle = await open(source).catch((error: unknown) => {
    const code = errorCode(error);
    throw new OperatorError(
      code === 'ENOENT' ? `${source} does not exist.` : `${source} cannot be opened (${code}).`,
    );
  });
  const stats = await handle.stat();
  if (stats.isFile() && stats.size <= FILE_LIMITS.unpackedBytes)
    return { name: source, size: stats.size, handle };
  try {
    if (stats.isFile()) throw tooLarge(source, FILE_LIMITS.unpackedBytes);
    if (stats.isDirectory()) throw new OperatorError(`${source} is a folder: name the files in it.`);
    // A pipe can be read only once.
    return await openFile({ name: source, body: handle.createReadStream() }, signal);
  } finally {
    await handle.close();
  }
}

/** Writes at most `room` bytes to a temporary file. It is unlinked at once, so even a killed process leaves none. */
export async function spool(
  name: string,
  body: Bytes,
  room: number,
  signal?: AbortSignal,
): Promise<OpenFile> {
  const path = join(tmpdir(), `machiakari-${randomUUID()}`);
  const handle = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    let size = 0;
    for await (const chunk of body) {
      signal?.throwIfAborted();
      size += chunk.length;
      if (size > room) throw tooLarge(`The content of ${name}`, FILE_LIMITS.unpackedBytes);
      await handle.appendFile(chunk);
    }
    return { name, size, handle };
  } catch (error) {
    await handle.close();
    throw error;
  }
}

export async function bytesAt({ handle }: OpenFile, position: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(length), 0, length, position);
  return buffer.subarray(0, bytesRead);
}

const CHUNK_BYTES = 64 * 1024;

export async function* chunksOf(file: OpenFile): AsyncGenerator<Buffer> {
  for (let position = 0; position < file.size; position += CHUNK_BYTES)
    yield bytesAt(file, position, CHUNK_BYTES);
}
