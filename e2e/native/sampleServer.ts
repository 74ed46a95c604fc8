import { startDevServerProcess } from "../support/devServerProcess";

// Jest forks this file, because its React Native environment cannot load the server's modules.
const server = await startDevServerProcess();
process.once("disconnect", () => server.close());

const response = await fetch(`${server.url}/dev/sample-workspace`, { method: "POST" });
if (response.ok) {
  process.send(server.url);
} else {
  await server.close();
  throw new Error(`POST /dev/sample-workspace returned status ${response.status}`);
}
