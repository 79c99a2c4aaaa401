import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { brotliCompressSync, brotliDecompressSync } from "node:zlib";
import { afterAll, describe, expect, it } from "vitest";
import { serveWebBuild } from "@/server/src/platform/web-build";
import { serverForFile } from "@/test/support/file-server";

const DESK = "https://desk.example.com";
const root = await mkdtemp(path.join(tmpdir(), "gatelight-web-"));
afterAll(() => rm(root, { recursive: true }));
const web = path.join(root, "web");
await mkdir(path.join(web, "_expo"), { recursive: true });
await writeFile(path.join(root, "beside.txt"), "not for serving");
await writeFile(path.join(web, "index.html"), "the app");
await writeFile(path.join(web, "_expo/index-1f.js"), "run()");
await writeFile(path.join(web, "_expo/index-1f.js.br"), brotliCompressSync("run()"));

const plain = await serverForFile();
const configured = await serverForFile({
  environment: {
    ...plain.environment,
    CORS_ORIGINS: DESK,
    EXPO_PUBLIC_SENTRY_DSN: "https://key@crashes.example.com/7",
  },
});
for (const { app, platform } of [plain, configured])
  await serveWebBuild(app, platform.settings, web);

describe("the web build", () => {
  it("is where the root leads, and answers for each screen's address", async () => {
    expect((await plain.app.inject("/")).headers.location).toBe("/app/");
    for (const url of ["/app/", "/app/passes/new", "/app/join?code=A.B"]) {
      const { body, headers } = await plain.app.inject(url);
      expect([body, headers["cache-control"]]).toEqual(["the app", "public, max-age=0"]);
    }
  });

  it("sends hashed files compressed, to be kept for good", async () => {
    const { rawPayload, headers } = await plain.app.inject({
      url: "/app/_expo/index-1f.js",
      headers: { "accept-encoding": "gzip, br" },
    });
    expect(String(brotliDecompressSync(rawPayload))).toBe("run()");
    expect(headers["cache-control"]).toBe("public, max-age=31536000, immutable");
  });

  it.each(["/app/_expo/gone.js", "/app/_expo/", "/app/..%2Fbeside.txt", "/app/%00.js", "/app/%"])(
    "has nothing at %s",
    async (url) => {
      const reply = await plain.app.inject(url);
      expect([400, 403, 404]).toContain(reply.statusCode);
      expect(reply.json().error.message).not.toContain(root);
    },
  );

  it("runs only its own scripts, and talks to Sentry only where that is set", async () => {
    const policy = async ({ app }: typeof plain) =>
      String((await app.inject("/app/")).headers["content-security-policy"]).split(";");

    expect(await policy(plain)).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "script-src 'self' 'wasm-unsafe-eval'",
        "connect-src 'self' wss://gate.example.com",
        "frame-ancestors 'none'",
      ]),
    );
    expect(await policy(configured)).toContain(
      "connect-src 'self' wss://gate.example.com https://crashes.example.com",
    );
  });
});

describe("the API", () => {
  it.each(["/health", "/me", "/nowhere"])("sends security headers with %s", async (url) => {
    expect((await plain.app.inject(url)).headers).toMatchObject({
      "cache-control": "no-store",
      "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
      "referrer-policy": "no-referrer",
      "strict-transport-security": "max-age=31536000",
      "x-content-type-options": "nosniff",
    });
  });

  it("lets only configured origins call from a browser", async () => {
    const allowed = async ({ app }: typeof plain, origin: string) => {
      const headers = { origin, "access-control-request-method": "PATCH" };
      return (await app.inject({ method: "OPTIONS", url: "/me", headers })).headers[
        "access-control-allow-origin"
      ];
    };

    expect(await allowed(configured, DESK)).toBe(DESK);
    expect(await allowed(configured, "https://other.example.com")).toBeUndefined();
    expect(await allowed(plain, DESK)).toBeUndefined();
  });

  it.each([
    [413, "application/json", JSON.stringify({ email: "a".repeat(128 * 1024) })],
    [400, "application/json", "{"],
    [415, "text/plain", "{}"],
  ])("answers %i to a body that it won't read", async (status, type, payload) => {
    const reply = await plain.app.inject({
      method: "POST",
      url: "/auth/signin",
      headers: { "content-type": type },
      payload,
    });
    expect(reply.statusCode).toBe(status);
    expect(reply.json()).toEqual({
      error: { code: expect.any(String), message: expect.any(String) },
    });
  });
});
