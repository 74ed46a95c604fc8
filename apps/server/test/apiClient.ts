// eslint-disable-next-line @typescript-eslint/no-explicit-any -- a test asserts the body's shape
export type ApiResponse<Body = any> = { status: number; headers: Headers; body: Body };

type RequestHeaders = Record<string, string>;
type SendBody = (path: string, body?: unknown, headers?: RequestHeaders) => Promise<ApiResponse>;

export type ApiClient = {
  request: (method: string, ...parameters: Parameters<SendBody>) => Promise<ApiResponse>;
  get: (path: string, headers?: RequestHeaders) => Promise<ApiResponse>;
  post: SendBody;
  put: SendBody;
  patch: SendBody;
  delete: SendBody;
};

/** Sends a FormData or Buffer body as it is, and any other as JSON. A non-JSON reply is a Buffer. */
export function createApiClient(baseUrl: string, token?: string): ApiClient {
  const request: ApiClient["request"] = async (method, path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData) && !Buffer.isBuffer(body);
    const response = await fetch(new URL(path, baseUrl), {
      method,
      redirect: "manual",
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as RequestInit["body"]),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && response.headers.get("content-type")?.includes("/json");
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(bytes.toString()) : bytes,
    };
  };

  return {
    request,
    get: (path, headers) => request("GET", path, undefined, headers),
    post: (...parameters) => request("POST", ...parameters),
    put: (...parameters) => request("PUT", ...parameters),
    patch: (...parameters) => request("PATCH", ...parameters),
    delete: (...parameters) => request("DELETE", ...parameters),
  };
}

/** Returns the body of a 2xx response, and throws for any other. */
export async function getBody(pendingResponse: Promise<ApiResponse>): Promise<ApiResponse["body"]> {
  const { status, body } = await pendingResponse;
  if (status >= 300) throw new Error(`unexpected status ${status}: ${JSON.stringify(body)}`);
  return body;
}
