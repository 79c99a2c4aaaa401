import type { ErrorEvent, StackFrame } from "@sentry/react-native";

export interface Crashes {
  identify(userId: string | null): void;
  /** For errors that the app caught itself. Unhandled ones are reported without it. */
  report(error: unknown): void;
}

/** Those that catch errors or tidy stacks. The others gather context, which may be personal. */
const INTEGRATIONS = ["ReactNativeErrorHandlers", "GlobalHandlers", "Dedupe", "RewriteFrames"];
const BUNDLE_FILE = /\.(js|bundle|jsbundle|hbc)$/;

/** A parser takes lines of a message, or the page's address, for frames too. */
function codeFrames(frames: StackFrame[] = []): StackFrame[] {
  return frames
    .filter((frame) => frame.lineno !== undefined && BUNDLE_FILE.test(frame.filename ?? ""))
    .map((frame) => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
}

/** Keeps the error's kind, its place in the code and the user's id. A message can quote a name. */
function withoutPersonalText(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    user: event.user?.id === undefined ? undefined : { id: event.user.id },
    exception: {
      values: event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
        type,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace: { frames: codeFrames(stacktrace?.frames) },
      })),
    },
  };
}

async function startSentry(dsn: string): Promise<Crashes> {
  const sentry = await import("@sentry/react-native");
  sentry.init({
    dsn,
    // The native SDKs send events of their own, which `beforeSend` never sees.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => INTEGRATIONS.includes(name)),
    beforeSend: withoutPersonalText,
  });
  return {
    identify: (userId) => sentry.setUser(userId === null ? null : { id: userId }),
    report: (error) => void sentry.captureException(error),
  };
}

/** With no DSN, Sentry is never loaded. If it fails to load, the app carries on. */
export function sentryCrashes(dsn: string | undefined): Crashes {
  const started = dsn ? startSentry(dsn).catch(() => null) : Promise.resolve(null);
  return {
    identify: (userId) => void started.then((sentry) => sentry?.identify(userId)),
    report: (error) => void started.then((sentry) => sentry?.report(error)),
  };
}
