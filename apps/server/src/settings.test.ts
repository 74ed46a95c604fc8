import { expect, it } from "vitest";
import { loadSettings } from "./settings";

const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgresql:///hazroom",
  PUBLIC_URL: "https://hazroom.example.com/",
  SMTP_URL: "smtps://mailer:secret@mail.example.com",
  MAIL_FROM: "hazroom@example.com",
  AUDIT_SIGNING_KEY: "key",
  DATA_DIRECTORY: "/var/lib/hazroom",
};

it("defaults to loopback and trusts no proxy", () => {
  expect(loadSettings(REQUIRED_VARIABLES)).toMatchObject({
    host: "127.0.0.1",
    trustProxy: false,
    rateLimitPerMinute: 3_000,
    publicUrl: "https://hazroom.example.com",
    storage: { kind: "directory", directory: "/var/lib/hazroom/files" },
  });
});

it("parses numbers and lists", () => {
  const variables = {
    PORT: "8080",
    TRUST_PROXY: "loopback, 10.0.0.0/8",
    SIGN_UP_EMAIL_DOMAINS: "Example.com,example.org",
  };

  expect(loadSettings({ ...REQUIRED_VARIABLES, ...variables })).toMatchObject({
    port: 8080,
    trustProxy: ["loopback", "10.0.0.0/8"],
    signUpEmailDomains: ["example.com", "example.org"],
  });
});

it.each(Object.keys(REQUIRED_VARIABLES))("names %s when it is empty", (name) => {
  expect(() => loadSettings({ ...REQUIRED_VARIABLES, [name]: "" })).toThrow(name);
});

it("names every missing variable at once", () => {
  expect(() => loadSettings({})).toThrow(
    /DATABASE_URL.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM.*AUDIT_SIGNING_KEY/s,
  );
});

it.each([
  ["PORT", "70000"],
  ["PUBLIC_URL", "hazroom.example.com"],
  ["PUBLIC_URL", "https://example.com/hazroom"],
  ["SMTP_URL", "mailer:secret@mail.example.com"],
  ["BILLING_PORTAL_URL", "javascript:alert(1)"],
  ["RATE_LIMIT_PER_MINUTE", "unlimited"],
  ["TRUST_PROXY", "2"],
])("names %s but not its invalid value %s", (name, value) => {
  const loadInvalidSettings = () => loadSettings({ ...REQUIRED_VARIABLES, [name]: value });

  expect(loadInvalidSettings).toThrow(name);
  expect(loadInvalidSettings).not.toThrow(value);
});

it("refuses incomplete S3 settings instead of storing files in the directory", () => {
  expect(() => loadSettings({ ...REQUIRED_VARIABLES, S3_REGION: "eu-west-1" })).toThrow(
    "S3_BUCKET is required",
  );
});
