import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

/** Stands in front of one of the test's own services, and can take it away. */
export async function startProxy(target: string, usualPort?: number) {
  const { hostname, port } = new URL(target);
  const sockets = new Set<Socket>();
  let state: "open" | "refusing" | "silent" = "open";

  function hold(socket: Socket): Socket {
    sockets.add(socket);
    return socket.on("error", () => undefined).on("close", () => sockets.delete(socket));
  }

  function carry(from: Socket, to: Socket): void {
    from.on("data", (bytes) => state === "open" && to.write(bytes));
    from.on("close", () => to.end());
  }

  const listener = createServer({ noDelay: true }, (client) => {
    hold(client);
    if (state === "refusing") return void client.resetAndDestroy();
    if (state === "silent") return void client.resume();
    const service = hold(
      connect({ host: hostname, port: Number(port || usualPort), noDelay: true }),
    );
    carry(client, service);
    carry(service, client);
  }).listen(0, "127.0.0.1");
  await once(listener, "listening");

  const url = new URL(target);
  url.host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const cut = () => {
    state = "refusing";
    for (const socket of sockets) socket.destroy();
  };
  return {
    url: url.href,
    /** Ends every connection and refuses new ones, like a service that has stopped. */
    cut,
    /** Swallows everything and closes nothing, like a pulled cable. */
    silence: () => void (state = "silent"),
    restore: () => void (state = "open"),
    async close() {
      cut();
      await once(listener.close(), "close");
    },
  };
}

export type Proxy = Awaited<ReturnType<typeof startProxy>>;
