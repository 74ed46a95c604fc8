import { request as createRequest, type ClientRequest } from "node:http";

export const MULTIPART_HEADERS = { "content-type": "multipart/form-data; boundary=test-boundary" };

/** The start of a part in a body with `MULTIPART_HEADERS`. */
export function formatPartHeader(name: string): string {
  const filename = name === "file" ? '; filename="upload"' : "";
  return `--test-boundary\r\nContent-Disposition: form-data; name="${name}"${filename}\r\n\r\n`;
}

/** Starts a request whose body the caller writes. It is chunked unless `headers` has a length. */
export function openRequest(
  method: string,
  url: string,
  token: string,
  headers: object,
): ClientRequest {
  const options = { method, headers: { ...headers, authorization: `Bearer ${token}` } };
  return createRequest(url, options).on("error", () => undefined);
}
