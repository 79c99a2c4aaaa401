import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import { onTestFinished } from "vitest";
import type { Tokens } from "@/domain/accounts/types";
import { createCredentials } from "@/src/api/credentials";

export interface Heard {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export function answer(reply: ServerResponse, status: number, body: unknown, headers = {}) {
  reply.writeHead(status, { "content-type": "application/json", ...headers });
  reply.end(JSON.stringify(body));
}

/** An HTTP server on loopback that answers as the test says, and lasts as long as the test. */
export async function scriptedServer(script: (request: Heard, reply: ServerResponse) => unknown) {
  const heard: Heard[] = [];
  const server = createServer(async (request, reply) => {
    const { method = "", url = "", headers } = request;
    const one = { method, url, headers, body: await buffer(request) };
    heard.push(one);
    await script(one, reply);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return { server, heard, origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

export async function credentialsHolding(tokens: Tokens | null) {
  const store = { tokens };
  const credentials = createCredentials({
    read: async () => store.tokens,
    write: async (next) => void (store.tokens = next),
    clear: async () => void (store.tokens = null),
  });
  await credentials.restore();
  return { credentials, store };
}
