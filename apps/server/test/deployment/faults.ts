import { once } from "node:events";
import { mkdir, rename, rm, symlink, writeFile } from "node:fs/promises";
import { connect, createServer, type AddressInfo } from "node:net";
import path from "node:path";
import { pipeline } from "node:stream";

/** Relays to the test's SMTP server, or drops each connection during an outage. */
export async function startSmtpRelay(smtpUrl: string) {
  const { hostname, port } = new URL(smtpUrl);
  const state = { isAvailable: true, droppedCount: 0 };
  const relay = createServer((socket) => {
    if (state.isAvailable) {
      pipeline(socket, connect(Number(port), hostname), socket, () => undefined);
    } else {
      state.droppedCount += 1;
      socket.destroy();
    }
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  return {
    state,
    smtpUrl: `smtp://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    close: () => void relay.close(),
  };
}

/** Makes the empty file store a symbolic link, which an outage points at a regular file. */
export async function createSwitchableFileStore(dataDirectory: string) {
  const resolvePath = (name: string): string => path.join(dataDirectory, name);
  async function setAvailable(isAvailable: boolean): Promise<void> {
    await symlink(isAvailable ? "available" : "unavailable", resolvePath("link"));
    await rename(resolvePath("link"), resolvePath("files"));
  }
  await rm(resolvePath("files"), { recursive: true, force: true });
  await mkdir(resolvePath("available"));
  await writeFile(resolvePath("unavailable"), "");
  await setAvailable(true);
  return { setAvailable };
}
