import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

/** That port if it is free, and otherwise a rejection. With no number, any free one. */
export async function freePort(wanted = 0, host = "127.0.0.1"): Promise<number> {
  const probe = createServer().listen(wanted, host);
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}
