import { isAppError, RequestError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpRequest {
  url: string;
  method?: string;
  params?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
  token?: string | null;
}

function buildUrl({ url, params = {} }: HttpRequest): string {
  const query = Object.entries(params)
    .flatMap(([name, value]) =>
      value === null || value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
    )
    .join('&');
  return query ? `${url}?${query}` : url;
}

/** Returns the JSON of a successful response, and throws the `RequestError` of any other. */
export function parseResponse<Result>(status: number, text: string): Result {
  let content: unknown;
  try {
    content = text ? JSON.parse(text) : null;
  } catch {
    // The response comes from a proxy or a captive portal.
    throw new RequestError(status === 413 ? 'payload_too_large' : 'service_unavailable');
  }
  if (status < 400) {
    return content as Result;
  }
  throw isAppError(content)
    ? new RequestError(content.code, content.params)
    : new RequestError('service_unavailable');
}

/** Sends JSON and returns JSON. Every failure is a `RequestError`. */
export async function sendRequest<Result>(request: HttpRequest): Promise<Result> {
  const { method = 'GET', body, token } = request;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(buildUrl(request), {
      method,
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    return parseResponse<Result>(response.status, await response.text());
  } catch (error) {
    if (error instanceof RequestError) {
      throw error;
    }
    throw new RequestError(controller.signal.aborted ? 'timeout' : 'network_error');
  } finally {
    clearTimeout(timer);
  }
}
