import { onlineManager } from '@tanstack/react-query';
import { http } from '@varanda/api';
import type { InternalAxiosRequestConfig } from 'axios';
import { type AxiosError, type AxiosResponse, isCancel } from 'axios';
import { randomUUID } from 'expo-crypto';

const IDEMPOTENCY_HEADER = 'Idempotency-Key';
const PROXY_FAILURE_STATUSES = [502, 504];

/** Request fingerprint -> key, for POSTs whose outcome is unknown. A retry reuses the key. */
const unsettledKeys = new Map<string, string>();

function addIdempotencyKey(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  if (config.method === 'post' && !(config.data instanceof FormData)) {
    const fingerprint = `${config.url} ${JSON.stringify(config.data)}`;
    const key = unsettledKeys.get(fingerprint) ?? randomUUID();
    unsettledKeys.set(fingerprint, key);
    config.headers.set(IDEMPOTENCY_HEADER, key, false);
  }
  return config;
}

function handleResponse(response: AxiosResponse): AxiosResponse {
  onlineManager.setOnline(!PROXY_FAILURE_STATUSES.includes(response.status));
  if (response.status < 500) {
    const settledKey = response.config.headers.get(IDEMPOTENCY_HEADER);
    for (const [fingerprint, key] of unsettledKeys) {
      if (key === settledKey) unsettledKeys.delete(fingerprint);
    }
  }
  return response;
}

function handleFailure(error: AxiosError): never {
  if (error.response) handleResponse(error.response);
  else if (!isCancel(error) && error.code !== 'ECONNABORTED') onlineManager.setOnline(false);
  throw error;
}

export function configureHttp(apiUrl: string): void {
  http.defaults.baseURL = apiUrl.replace(/\/$/, '');
  http.interceptors.request.use(addIdempotencyKey);
  http.interceptors.response.use(handleResponse, handleFailure);
}

export function setBearerToken(token: string | null): void {
  http.defaults.headers.common.Authorization = token && `Bearer ${token}`;
}

export function getAuthorizationHeaders(): Record<string, string> {
  return { Authorization: String(http.defaults.headers.common.Authorization) };
}

/** Resolves an API path, such as a signed file URL, against the server's address. */
export function getApiUrl(path: string): string {
  return `${http.defaults.baseURL}${path}`;
}

/** Returns an https link that opens the app at `route`. */
export function getShareLink(route: string): string {
  return getApiUrl(`/open${route}`);
}
