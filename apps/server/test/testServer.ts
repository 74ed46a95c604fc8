import { afterAll, afterEach, beforeAll } from "vitest";
import { startTestServer, type TestServer, type TestServerOptions } from "./startTestServer";

export type { TestServer };

/** Runs one server for the calling test file. Its fields are set before the first test. */
export function useTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterEach(() => server.setTime(null));
  afterAll(() => server.close?.());
  return server;
}
