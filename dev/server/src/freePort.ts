import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

/** Returns `preferredPort` if it is free, and otherwise a port that the operating system chose. */
export async function findFreePort(preferredPort = 0): Promise<number> {
  const server = createServer();
  try {
    await once(server.listen(preferredPort, "127.0.0.1"), "listening");
  } catch (error) {
    if (preferredPort === 0) throw error;
    return findFreePort();
  }
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}
