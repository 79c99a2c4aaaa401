import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { readSettings } from "@/server/src/platform/settings";
import { commands } from "@/server/src/subjects";
import { newKey, testEnvironment } from "@/test/support/server";

const good = {
  ...testEnvironment("postgres://db.example.com/gate"),
  SMS_URL: "https://sms.example.com",
};

test.each(["DATABASE_URL", "PUBLIC_URL", "DATA_KEYS", "LOOKUP_KEY", "SMTP_URL", "MAIL_FROM"])(
  "%s has no default",
  (name) => {
    expect(() => readSettings({ ...good, [name]: " " })).toThrow(`${name} is not set`);
  },
);

test.each([
  ["DATABASE_URL", "mysql://root:secret@db.example.com"],
  ["DATABASE_POOL_SIZE", "many"],
  ["PORT", "70000"],
  ["PUBLIC_URL", "https://example.com/gate"],
  ["DATA_KEYS", "one:c2hvcnQ="],
  ["DATA_KEYS", `one:${newKey()},one:${newKey()}`],
  ["LOOKUP_KEY", "c2hvcnQ="],
  ["SMTP_URL", "mail.example.com"],
  ["MAIL_FROM", "nobody"],
  ["SMS_HEADERS", "Authorization: secret"],
  ["SMS_BODY", "to={to}"],
  ["SMS_COUNTRIES", "Nigeria"],
  ["TRUSTED_PROXIES", "10.0.0.300"],
  ["TRUSTED_PROXIES", "10.1.0.0/40"],
  ["CORS_ORIGINS", "*"],
  ["EXPO_PUBLIC_SENTRY_DSN", "not-an-address"],
  ["METRICS_TOKEN", "short"],
  ["LOG_LEVEL", "loud"],
])("a bad %s is named, and not repeated", (name, value) => {
  const read = () => readSettings({ ...good, [name]: value });

  expect(read).toThrow(`${name} is not valid`);
  expect(read).not.toThrow(value);
});

test("the operator's page names every setting and every command", async () => {
  const asked = new Set<string>();
  readSettings(new Proxy(good, { get: (target, name: string) => asked.add(name) && target[name] }));
  const page = await readFile(new URL("../../../docs/operations.md", import.meta.url), "utf8");

  const names = [...asked, ...commands.map(({ name }) => name)];
  expect(names.filter((name) => !page.includes(`\`${name}`))).toEqual([]);
});
