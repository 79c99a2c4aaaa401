import { isIP } from "node:net";
import { StartupError } from "./startup-error";
import type { DataKey } from "./vault";

export interface SmsSettings {
  url: string;
  headers: Record<string, string>;
  /** Holds `{to}` and `{text}`. */
  bodyTemplate: string;
  /** Countries that may be texted, as in GB. Empty allows all. */
  countries: string[];
  dailyCap: number;
}

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** An origin, with no slash at its end. */
  publicUrl: string;
  dataKeys: [DataKey, ...DataKey[]];
  lookupKey: Buffer;
  smtpUrl: string;
  mailFrom: string;
  /** The most roster invitations mailed in a day. */
  invitationDailyCap: number;
  sms: SmsSettings | null;
  trustedProxies: string[];
  corsOrigins: string[];
  /** Where the web build may send crash reports. */
  sentryOrigin: string | null;
  /** Without one there are no metrics. */
  metricsToken: string | null;
  logLevel: string;
}

type Environment = Record<string, string | undefined>;
type Parser<Value> = (text: string) => Value | undefined;

const listOf = (text: string): string[] => text.split(/[\s,]+/).filter(Boolean);

const matching =
  (pattern: RegExp): Parser<string> =>
  (text) =>
    pattern.test(text) ? text : undefined;

const whole =
  (min: number, max: number): Parser<number> =>
  (text) =>
    /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max ? Number(text) : undefined;

function each<Value>(parse: Parser<Value>): Parser<Value[]> {
  return (text) => {
    const values = listOf(text).map(parse);
    return values.every((value) => value !== undefined) ? values : undefined;
  };
}

const origin: Parser<string> = (text) =>
  /^https?:\/\/[^/]+\/?$/.test(text) ? new URL(text).origin : undefined;

const addressRange: Parser<string> = (text) => {
  const [, address = "", bits = "1"] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const version = isIP(address);
  return version && whole(1, version === 4 ? 32 : 128)(bits) ? text : undefined;
};

const key: Parser<Buffer> = (text) =>
  /^[\w+/-]{43}=?$/.test(text) ? Buffer.from(text, "base64") : undefined;

const dataKey: Parser<DataKey> = (text) => {
  const [, id, encoded] = /^([\w.-]{1,32}):(.+)$/.exec(text) ?? [];
  const bytes = key(encoded ?? "");
  return id && bytes ? { id, bytes } : undefined;
};

const dataKeys: Parser<Settings["dataKeys"]> = (text) => {
  const keys = each(dataKey)(text) ?? [];
  const [newest, ...older] = keys;
  const distinct = new Set(keys.map(({ id }) => id)).size === keys.length;
  return newest && distinct ? [newest, ...older] : undefined;
};

const headers: Parser<Record<string, string>> = (text) =>
  Object.fromEntries(new Headers(JSON.parse(text) as Record<string, string>).entries());

/** Reads and checks every setting. The error names the bad one, and never repeats its value. */
export function readSettings(environment: Environment): Settings {
  function read<Value>(
    name: string,
    wanted: string,
    parse: Parser<Value>,
    fallback?: string,
  ): Value {
    const text = environment[name]?.trim() || fallback;
    if (text === undefined) throw new StartupError(`${name} is not set. Set it to ${wanted}.`);
    try {
      const value = parse(text);
      if (value !== undefined) return value;
    } catch {
      // A parser's own message could quote a secret.
    }
    throw new StartupError(`${name} is not valid. Set it to ${wanted}.`);
  }

  const optional = (name: string, wanted: string, parse: Parser<string>): string | null =>
    environment[name]?.trim() ? read(name, wanted, parse) : null;

  const readSms = (): SmsSettings => ({
    url: read("SMS_URL", "an http(s) address", matching(/^https?:\/\/\S+$/)),
    headers: read("SMS_HEADERS", "a JSON object of headers", headers, "{}"),
    bodyTemplate: read(
      "SMS_BODY",
      "a template that holds {to} and {text}",
      matching(/^(?=.*\{to\})(?=.*\{text\})/s),
      '{"to":"{to}","text":"{text}"}',
    ),
    countries: read("SMS_COUNTRIES", "country codes, like GB,NG", each(matching(/^[A-Z]{2}$/)), ""),
    dailyCap: read("SMS_DAILY_CAP", "a number of codes a day", whole(1, 1e9), "1000"),
  });

  return {
    databaseUrl: read(
      "DATABASE_URL",
      "PostgreSQL's address, like postgres://user:password@host/database",
      matching(/^postgres(ql)?:\/\//),
    ),
    databasePoolSize: read("DATABASE_POOL_SIZE", "a number from 2 to 200", whole(2, 200), "10"),
    host: read("HOST", "an address to listen on", matching(/^\S+$/), "127.0.0.1"),
    port: read("PORT", "a number from 0 to 65535", whole(0, 65535), "3000"),
    publicUrl: read("PUBLIC_URL", "an address with no path, like https://gate.example.com", origin),
    dataKeys: read("DATA_KEYS", "id:base64 of 32 bytes, comma-separated, newest first", dataKeys),
    lookupKey: read("LOOKUP_KEY", "base64 of 32 bytes", key),
    smtpUrl: read(
      "SMTP_URL",
      "an address like smtps://user:password@host",
      matching(/^smtps?:\/\/\S+$/),
    ),
    mailFrom: read(
      "MAIL_FROM",
      "a sender, like Gatelight <gate@example.com>",
      matching(/^.*\S@\S.*$/),
    ),
    invitationDailyCap: read(
      "INVITATION_DAILY_CAP",
      "a number of e-mails a day",
      whole(1, 1e9),
      "10000",
    ),
    sms: environment.SMS_URL?.trim() ? readSms() : null,
    trustedProxies: read(
      "TRUSTED_PROXIES",
      "addresses or ranges, like 127.0.0.1,10.0.0.0/8",
      each(addressRange),
      "",
    ),
    corsOrigins: read("CORS_ORIGINS", "origins, like https://desk.example.com", each(origin), ""),
    sentryOrigin: optional("EXPO_PUBLIC_SENTRY_DSN", "a Sentry DSN", (dsn) =>
      origin(new URL(dsn).origin),
    ),
    metricsToken: optional(
      "METRICS_TOKEN",
      "a secret of 16 characters or more",
      matching(/^\S{16,}$/),
    ),
    logLevel: read(
      "LOG_LEVEL",
      "debug, info, warn, error or silent",
      matching(/^(debug|info|warn|error|silent)$/),
      "info",
    ),
  };
}
