import axios, { AxiosHeaders } from "axios";
import { ApiError } from "./ApiError";
import { parseResponse, type RawResponse } from "./parseResponse";

export const REQUEST_TIMEOUT_MS = 15_000;

type RequestOptions = {
  params?: Record<string, unknown>;
  /** Replaces the signed-in user's token for this request. Null sends none. */
  token?: string | null;
  /** A field of the response. Its absence exposes a portal that answers 200 with its own JSON. */
  expectedField?: string;
  signal?: AbortSignal;
  /** Limit for the whole request, the response's body included. 0 means none. */
  timeoutMs?: number;
  onUploadProgress?: (fraction: number) => void;
};

export type RequestOutcome = {
  path: string;
  token: string | null;
  error: ApiError | null;
  /** The `Date` header of a successful response. */
  serverDate?: string;
};

type Method = <Result>(path: string, options?: RequestOptions) => Promise<Result>;
type MethodWithBody = <Result>(
  path: string,
  body?: unknown,
  options?: RequestOptions,
) => Promise<Result>;

export type ApiClient = {
  baseUrl: string;
  get: Method;
  delete: Method;
  post: MethodWithBody;
  put: MethodWithBody;
  patch: MethodWithBody;
  setToken: (token: string | null) => void;
  /** Defaults to the signed-in user's token. */
  getAuthorizationHeaders: (token?: string | null) => Record<string, string>;
  /** Reports each request that its caller did not abort. Returns a function that unsubscribes. */
  subscribe: (listener: (outcome: RequestOutcome) => void) => () => void;
};

export function createApiClient(apiUrl: string): ApiClient {
  const baseUrl = apiUrl.replace(/\/+$/, "");
  const http = axios.create({ baseURL: baseUrl, responseType: "text", validateStatus: null });
  const listeners = new Set<(outcome: RequestOutcome) => void>();
  let sessionToken: string | null = null;

  function getAuthorizationHeaders(token = sessionToken): Record<string, string> {
    return token === null ? {} : { Authorization: `Bearer ${token}` };
  }

  async function fetchResponse(
    method: string,
    path: string,
    body: unknown,
    { params, token, signal, timeoutMs = REQUEST_TIMEOUT_MS, onUploadProgress }: RequestOptions,
  ): Promise<RawResponse> {
    // On iOS, axios's own timeout limits only the idle time between two packets.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = timeoutMs > 0 ? setTimeout(abortRequest, timeoutMs) : undefined;
    if (signal?.aborted) abortRequest();
    signal?.addEventListener("abort", abortRequest);
    try {
      const response = await http.request<string>({
        method,
        url: path,
        params,
        data: body,
        headers: {
          ...getAuthorizationHeaders(token),
          ...(body === undefined && { "Content-Type": false }),
        },
        signal: controller.signal,
        onUploadProgress: onUploadProgress && ((event) => onUploadProgress(event.progress ?? 0)),
      });
      const headers = AxiosHeaders.from(response.headers as AxiosHeaders).toJSON(true);
      return { status: response.status, headers, body: response.data };
    } catch (error) {
      if (signal?.aborted) throw error;
      throw controller.signal.aborted
        ? new ApiError("timeout", `${method} ${path} exceeded timeoutMs ${timeoutMs}`)
        : new ApiError("network_error", `${method} ${path} received no response`);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", abortRequest);
    }
  }

  async function sendRequest<Result>(
    method: string,
    path: string,
    body: unknown,
    options: RequestOptions = {},
  ): Promise<Result> {
    const { token = sessionToken } = options;
    const reportOutcome = (error: ApiError | null, serverDate?: string): void =>
      listeners.forEach((listener) => listener({ path, token, error, serverDate }));
    try {
      const response = await fetchResponse(method, path, body, { ...options, token });
      const result = parseResponse<Result>(response, options.expectedField);
      reportOutcome(null, response.headers.date);
      return result;
    } catch (error) {
      if (error instanceof ApiError) reportOutcome(error);
      throw error;
    }
  }

  return {
    baseUrl,
    get: (path, options) => sendRequest("GET", path, undefined, options),
    delete: (path, options) => sendRequest("DELETE", path, undefined, options),
    post: (path, body, options) => sendRequest("POST", path, body, options),
    put: (path, body, options) => sendRequest("PUT", path, body, options),
    patch: (path, body, options) => sendRequest("PATCH", path, body, options),
    setToken(token) {
      sessionToken = token;
    },
    getAuthorizationHeaders,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
