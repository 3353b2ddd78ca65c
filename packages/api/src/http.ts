import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** The one axios instance. The app sets its base URL, token and interceptors at start-up. */
export const http = axios.create({ timeout: REQUEST_TIMEOUT_MS });

/** A failed request. `code` is the server's, or `timeout` or `offline` if it did not answer. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

function convertError(error: unknown): unknown {
  if (!isAxiosError<{ code?: string; message?: string }>(error) || axios.isCancel(error)) {
    return error;
  }
  if (error.response) {
    const { data, status } = error.response;
    return new ApiError(data?.code ?? 'unavailable', data?.message ?? error.message, status);
  }
  const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
  return new ApiError(isTimeout ? 'timeout' : 'offline', error.message);
}

export async function sendRequest<Result>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Result> {
  try {
    return (await http.request<Result>({ ...config, ...options })).data;
  } catch (error) {
    throw convertError(error);
  }
}

/** orval types the errors of the generated hooks with this alias. */
export type ErrorType<_Body> = ApiError;
