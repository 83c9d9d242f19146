import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import { type AppError, toAppError } from './errors';
import { type HttpRequest, sendRequest } from './http';

export interface ApiCredentials {
  apiUrl: string;
  token: string;
}

const sendQuery: BaseQueryFn<HttpRequest, unknown, AppError> = async (request, { extra }) => {
  const { apiUrl, token } = extra as ApiCredentials;
  try {
    return { data: await sendRequest({ ...request, url: apiUrl + request.url, token }) };
  } catch (error) {
    return { error: toAppError(error) };
  }
};

/** `generated.ts` adds the endpoints. A query shows its cached result while it fetches again. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Options for a query whose result is stored in a slice. */
export const FETCH_ONCE = { subscribe: false, forceRefetch: true };
