import { existsSync } from "node:fs";
import path from "node:path";
import { DomainError, type ValidationIssue } from "@hazroom/domain/errors";
import Type, { type Static, type TSchema, type TString } from "typebox";
import { Convert } from "typebox/value";
import { ConfigurationError } from "./configurationError";
import { parseInput } from "./http/validation";
import type { StorageSettings } from "./infrastructure/storage/createFileStorage";

function Url(...protocols: string[]): TString {
  return Type.Refine(
    Type.String(),
    (value) => URL.canParse(value) && protocols.some((name) => value.startsWith(`${name}://`)),
    () => `must be a URL that starts with ${protocols.map((name) => `${name}://`).join(" or ")}`,
  );
}

const HttpUrl = Url("https", "http");
const Origin = Type.Refine(
  HttpUrl,
  (value) => /^https?:\/\/[^/?#]+\/?$/.test(value),
  () => "must be a scheme and a host, without a path",
);
const PROXY_RANGE = /^(loopback|linklocal|uniquelocal|[\da-f]*[.:][\da-f.:]+(\/\d+)?)$/i;
const ProxyList = Type.Refine(
  Type.String(),
  (value) =>
    /^(true|false)$/.test(value) || parseList(value).every((range) => PROXY_RANGE.test(range)),
  () => "must be true, false, or the proxies' addresses or CIDR ranges",
);
const OptionalString = Type.Optional(Type.String());
const LogLevel = Type.Enum(["debug", "info", "warn", "error", "silent"]);

const DatabaseVariables = Type.Object({
  DATABASE_URL: Type.String({ pattern: "^postgres(ql)?://" }),
});

const Variables = Type.Object({
  ...DatabaseVariables.properties,
  PUBLIC_URL: Origin,
  SMTP_URL: Url("smtps", "smtp"),
  MAIL_FROM: Type.String({ pattern: "@" }),
  AUDIT_SIGNING_KEY: Type.String(),
  AUDIT_RETIRED_VERIFIER_KEYS: OptionalString,
  DATA_DIRECTORY: OptionalString,
  HOST: OptionalString,
  PORT: Type.Optional(Type.Integer({ minimum: 0, maximum: 65_535 })),
  TRUST_PROXY: Type.Optional(ProxyList),
  DATABASE_POOL_SIZE: Type.Optional(Type.Integer({ minimum: 2 })),
  JOB_CONCURRENCY: Type.Optional(Type.Integer({ minimum: 0 })),
  RATE_LIMIT_PER_MINUTE: Type.Optional(Type.Integer({ minimum: 1 })),
  BILLING_PORTAL_URL: Type.Optional(HttpUrl),
  WORKSHEET_URL: Type.Optional(HttpUrl),
  EXPO_PUBLIC_SENTRY_DSN: Type.Optional(HttpUrl),
  WEB_APP_DIRECTORY: OptionalString,
  SIGN_UP_EMAIL_DOMAINS: OptionalString,
  LOG_LEVEL: Type.Optional(LogLevel),
});

const S3Variables = Type.Object({
  S3_BUCKET: Type.String(),
  S3_REGION: Type.String(),
  S3_ACCESS_KEY_ID: Type.String(),
  S3_SECRET_ACCESS_KEY: Type.String(),
  S3_ENDPOINT: Type.Optional(HttpUrl),
});

type Environment = Record<string, string | undefined>;

export type Settings = {
  databaseUrl: string;
  databasePoolSize: number;
  /** With 0, the process serves requests and leaves jobs to the others. */
  jobConcurrency: number;
  /** Has no trailing slash. */
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  auditSigningKey: string;
  auditRetiredVerifierKeys: string[];
  storage: StorageSettings;
  host: string;
  port: number;
  /** The proxies whose `X-Forwarded-For` is believed: all, none, or a list of address ranges. */
  trustProxy: boolean | string[];
  rateLimitPerMinute: number;
  billingPortalUrl: string | null;
  worksheetUrl: string | null;
  /** The one other origin that the browser app may connect to. */
  crashReportOrigin: string | null;
  webAppDirectory: string | null;
  /** Lower case. An empty list allows any domain. */
  signUpEmailDomains: string[];
  logLevel: Static<typeof LogLevel>;
};

/** An empty variable counts as unset. A failure names each variable but never its value. */
function parseVariables<Schema extends TSchema>(
  schema: Schema,
  environment: Environment,
): Static<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  try {
    return parseInput(schema, Convert(schema, variables));
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    const issues = error.details?.issues as ValidationIssue[];
    const lines = issues.map((issue) => `  ${issue.path} ${issue.message}`);
    throw new ConfigurationError(`Invalid settings (see docs/operations.md):\n${lines.join("\n")}`);
  }
}

function parseList(value = ""): string[] {
  return value.split(/[\s,]+/).filter((item) => item !== "");
}

function parseTrustProxy(value = "false"): Settings["trustProxy"] {
  return value === "true" || value === "false" ? value === "true" : parseList(value);
}

function parseStorageSettings(environment: Environment): StorageSettings {
  if (Object.keys(S3Variables.properties).some((name) => environment[name])) {
    const variables = parseVariables(S3Variables, environment);
    return {
      kind: "s3",
      bucket: variables.S3_BUCKET,
      region: variables.S3_REGION,
      endpoint: variables.S3_ENDPOINT ?? null,
      accessKeyId: variables.S3_ACCESS_KEY_ID,
      secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
    };
  }
  if (!environment.DATA_DIRECTORY) {
    throw new ConfigurationError(
      "DATA_DIRECTORY or S3_BUCKET is required (see docs/operations.md)",
    );
  }
  return { kind: "directory", directory: path.resolve(environment.DATA_DIRECTORY, "files") };
}

/** Returns the process's variables, completed by `.env` in the working directory if it exists. */
export function readEnvironment(): Environment {
  if (existsSync(".env")) process.loadEnvFile(".env");
  return process.env;
}

export function loadDatabaseUrl(environment: Environment): string {
  return parseVariables(DatabaseVariables, environment).DATABASE_URL;
}

export function loadSettings(environment: Environment): Settings {
  const variables = parseVariables(Variables, environment);
  const sentryDsn = variables.EXPO_PUBLIC_SENTRY_DSN;
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE ?? 10,
    jobConcurrency: variables.JOB_CONCURRENCY ?? 4,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ""),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    auditSigningKey: variables.AUDIT_SIGNING_KEY,
    auditRetiredVerifierKeys: parseList(variables.AUDIT_RETIRED_VERIFIER_KEYS),
    storage: parseStorageSettings(environment),
    host: variables.HOST ?? "127.0.0.1",
    port: variables.PORT ?? 3000,
    trustProxy: parseTrustProxy(variables.TRUST_PROXY),
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE ?? 3000,
    billingPortalUrl: variables.BILLING_PORTAL_URL ?? null,
    worksheetUrl: variables.WORKSHEET_URL ?? null,
    crashReportOrigin: sentryDsn ? new URL(sentryDsn).origin : null,
    webAppDirectory: variables.WEB_APP_DIRECTORY ? path.resolve(variables.WEB_APP_DIRECTORY) : null,
    signUpEmailDomains: parseList(variables.SIGN_UP_EMAIL_DOMAINS?.toLowerCase()),
    logLevel: variables.LOG_LEVEL ?? "info",
  };
}
