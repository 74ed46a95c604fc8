import cors from "@fastify/cors";
import helmet from "helmet";
import type { Settings } from "../settings";
import type { ApiServer } from "./apiServer";

/** The longest preflight cache that Chromium honours. */
const PREFLIGHT_MAX_AGE_SECONDS = 7_200;

export async function registerSecurityHeaders(
  server: ApiServer,
  { publicUrl, crashReportOrigin }: Settings,
): Promise<void> {
  // @fastify/helmet would build this middleware again for every request.
  const setHelmetHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        // The HEIC decoder and the PDF viewer compile WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'"],
        manifestSrc: ["'self'"],
        // react-native-web inserts its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "blob:", "data:"],
        fontSrc: ["'self'", "data:"],
        connectSrc: ["'self'", "blob:", "data:"].concat(crashReportOrigin ?? []),
        frameSrc: ["'self'"],
        frameAncestors: ["'self'"],
        formAction: ["'self'"],
        baseUri: ["'none'"],
      },
    },
    crossOriginResourcePolicy: { policy: "cross-origin" },
    strictTransportSecurity: publicUrl.startsWith("https:"),
  });
  server.addHook("onRequest", (request, reply, done) => {
    reply.header("x-request-id", request.id).header("cache-control", "no-store");
    setHelmetHeaders(request.raw, reply.raw, () => done());
  });

  // Any origin may call: credentials travel only in the Authorization header, which a browser never
  // adds by itself.
  await server.register(cors, {
    origin: "*",
    methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["Content-Disposition", "Date", "ETag", "Retry-After", "X-Request-Id"],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
}
