import { errorBodySchema, i18n } from '@vanclerk/core';
import { ApiError, unexplained, Unreachable } from './errors';

const TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 300_000;
/** What a proxy answers while the server behind it is away. */
const GATEWAY_STATUSES = [502, 503, 504];

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  headers?: Record<string, string>;
}

export type Send = <Result>(request: ApiRequest) => Promise<Result>;

interface HttpOptions {
  serverUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Told after each request whether the server answered. */
  onContact?(isReachable: boolean): void;
}

async function errorIn(response: Response): Promise<ApiError> {
  const body = errorBodySchema.safeParse(await response.json().catch(() => null)).data;
  if (!body && GATEWAY_STATUSES.includes(response.status)) {
    throw new Unreachable();
  }
  return body
    ? new ApiError(response.status, body.error)
    : unexplained(response.status, i18n.t('errors.server'));
}

export function createHttp({ serverUrl, fetch, onContact }: HttpOptions): Send {
  async function exchange(
    { method = 'GET', path, body, headers }: ApiRequest,
    signal: AbortSignal,
  ) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(serverUrl + path, {
      method,
      signal,
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        'Accept-Language': i18n.language,
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
    if (!response.ok) {
      throw await errorIn(response);
    }
    // A hotel's sign-in page is a 200 too. It isn't JSON, so it counts as no answer.
    return response.status === 204 ? undefined : response.json();
  }

  return async request => {
    const timeout = new AbortController();
    const timer = setTimeout(
      () => timeout.abort(),
      request.body instanceof FormData ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
    );
    try {
      const result = await exchange(request, timeout.signal);
      onContact?.(true);
      return result;
    } catch (error) {
      onContact?.(error instanceof ApiError);
      throw error instanceof ApiError ? error : new Unreachable(String(error));
    } finally {
      clearTimeout(timer);
    }
  };
}
