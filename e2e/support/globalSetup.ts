import { ensureWebBuild } from "./webBuild";

export default function setUpTests() {
  ensureWebBuild();
}
