import path from "node:path";
import { buildServer } from "./buildServer";

await buildServer(path.resolve(import.meta.dirname, "../dist"));
