import { SECOND_MS } from '@machiakari/core/time';
import { errorCode, OperatorError } from '../../operator-error';
import { cutOff, FILE_LIMITS, tooLarge } from './limits';

export interface DownloadOptions extends Pick<RequestInit, 'method' | 'headers' | 'body' | 'redirect'> {
  signal?: AbortSignal;
  /** For the whole download, body included. */
  timeoutMs?: number;
  maxBytes?: number;
}

export interface Download {
  /** The address, by which messages name the file. */
  name: string;
  status: number;
  headers: Headers;
  /** Can be read once. Throws an OperatorError if the status is not a success, or the body is cut off or past a limit. */
  body: AsyncIterable<Uint8Array>;
}

/** Resolves as soon as the headers are in, whatever the status. Throws an OperatorError if there is no answer. */
export async function download(url: string, options: DownloadOptions = {}): Promise<Download> {
  const {
    signal,
    timeoutMs = FILE_LIMITS.downloadMs,
    maxBytes = FILE_LIMITS.downloadBytes,
    ...request
  } = options;
  const deadline = AbortSignal.timeout(timeoutMs);
  const headers = new Headers(request.headers);
  if (!headers.has('user-agent')) headers.set('user-agent', 'Machiakari');

  function explain(otherwise: OperatorError): unknown {
    if (signal?.aborted) return signal.reason;
    return deadline.aborted
      ? new OperatorError(`${url} took longer than the time limit of ${timeoutMs / SECOND_MS} s.`)
      : otherwise;
  }

  const response = await fetch(url, {
    ...request,
    headers,
    signal: signal ? AbortSignal.any([signal, deadline]) : deadline,
  }).catch((error: Error) => {
    const cause = error.cause instanceof Error ? error.cause : error;
    throw explain(new OperatorError(`${url} cannot be reached (${errorCode(cause) ?? cause.message}).`));
  });
  const oversized = Number(response.headers.get('content-length')) > maxBytes;
  if (!response.ok || oversized) await response.body?.cancel().catch(() => {});

  async function* body() {
    if (!response.ok) throw new OperatorError(`${url} answered with HTTP status ${response.status}.`);
    let size = 0;
    try {
      for await (const chunk of (!oversized && response.body) || []) {
        size += chunk.length;
        if (size > maxBytes) break;
        yield chunk;
      }
    } catch {
      throw explain(cutOff(url, `the connection broke after ${size} bytes`));
    }
    if (oversized || size > maxBytes)
      throw tooLarge(url, maxBytes, 'download it yourself and import the file');
  }

  return { name: url, status: response.status, headers: response.headers, body: body() };
}
