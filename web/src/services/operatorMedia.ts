import { RequestError } from '@engawa/core/api/errors';
import { parseResponse } from '@engawa/core/api/http';

function throwNetworkError(): never {
  throw new RequestError('network_error');
}

/** An operator's media requests need the bearer token, which `img` and `video` cannot send. */
export async function fetchMediaBlob(url: string, token: string): Promise<Blob> {
  const headers = { Authorization: `Bearer ${token}` };
  const response = await fetch(url, { headers, cache: 'no-store' }).catch(throwNetworkError);
  return response.ok
    ? response.blob().catch(throwNetworkError)
    : parseResponse<never>(response.status, await response.text());
}
