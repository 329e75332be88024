import { refusalSchema } from '@machiakari/core/api/common';
import type { Language } from '@machiakari/core/language';
import { LIMITS } from '@machiakari/core/limits';
import { queryString } from '@machiakari/core/query-string';
import axios, { type AxiosError, type AxiosInstance } from 'axios';
import type { AppParts } from '@/types/app-parts';

export type Http = AxiosInstance;

/** A request that brought no result. It holds no address, so it is safe in a crash report. */
export class RequestFailure extends Error {
  /** "refused" is any answer in the API's own words, which `message` then holds. */
  readonly kind: 'refused' | 'unreachable' | 'timeout' | 'unexpected';
  readonly status: number | undefined;
  readonly code: string | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor({ request, response, code }: AxiosError) {
    const refusal = refusalSchema.safeParse(response?.data).data;
    // Android reports a time-out as any other network error, with OkHttp's word for it in place of a body.
    const silence = code === 'ETIMEDOUT' || request?.responseText === 'timeout' ? 'timeout' : 'unreachable';
    const kind = refusal ? 'refused' : response ? 'unexpected' : silence;
    super(refusal?.message ?? kind);
    this.kind = kind;
    this.status = response?.status;
    this.code = refusal?.code;
    this.retryAfterSeconds = Number(response?.headers['retry-after']) || undefined;
  }
}

/** Whether the server turned the request down for what it is (a 4xx), so that sending it again would not help. */
export function isRefused(error: unknown): error is RequestFailure {
  return error instanceof RequestFailure && error.kind === 'refused' && (error.status ?? 500) < 500;
}

/** Whether the server says that the thing asked for is not there, or no longer. */
export function isGone(error: unknown): boolean {
  return isRefused(error) && (error.status === 404 || error.status === 410);
}

/** What is already gone, perhaps by a request whose reply was lost, needs no deleting. */
export function unlessGone(error: unknown): void {
  if (!isGone(error)) throw error;
}

interface Caller {
  language: Language;
  token?: string;
  onAnswer?: (answered: boolean) => void;
  onTokenRefused?: () => void;
}

/** A client for one caller. Its token never changes, so work begun for one member is never sent as another's. */
export function createHttp(
  { apiUrl, transport }: Pick<AppParts, 'apiUrl' | 'transport'>,
  caller: Caller,
): Http {
  const http = axios.create({
    baseURL: apiUrl,
    adapter: transport,
    timeout: LIMITS.requestTimeoutSeconds * 1000,
    transitional: { clarifyTimeoutError: true },
    headers: {
      'Accept-Language': caller.language,
      ...(caller.token && { Authorization: `Bearer ${caller.token}` }),
    },
    paramsSerializer: queryString,
  });
  http.interceptors.response.use(
    (response) => {
      caller.onAnswer?.(true);
      return response;
    },
    (error: unknown) => {
      if (!axios.isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
      const failure = new RequestFailure(error);
      if (failure.kind !== 'timeout') caller.onAnswer?.(failure.kind !== 'unreachable');
      if (failure.status === 401 && caller.token) caller.onTokenRefused?.();
      throw failure;
    },
  );
  return http;
}
