import { Socket } from "node:net";
import type pg from "pg";

const SESSION_SETTINGS = [
  // Compiling a query takes longer than any of ours takes to run.
  "jit=off",
  // A process whose machine vanishes must not keep a pass, a record or a job locked.
  "idle_in_transaction_session_timeout=30s",
  "tcp_keepalives_idle=30",
  "tcp_keepalives_interval=10",
  "tcp_keepalives_count=3",
];

/**
 * Every socket from this process to PostgreSQL. A database that falls silent closes none of them,
 * so they are cut from this side, and whatever waits on them fails at once.
 */
export interface DatabaseLink {
  config: pg.ClientConfig;
  /** Ends every connection, and fails new ones until `restore`. */
  cut: () => void;
  restore: () => void;
}

/** Sends the statements of one turn of the event loop in one write, which is their main cost. */
class GatheringSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}

export function openLink(connectionString: string): DatabaseLink {
  const sockets = new Set<Socket>();
  let isCut = false;

  const end = (socket: Socket): void => {
    socket.destroy(Object.assign(new Error("The database is silent"), { code: "ECONNABORTED" }));
  };

  return {
    config: {
      connectionString,
      connectionTimeoutMillis: 5000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
      options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(" "),
      stream() {
        const socket = new GatheringSocket();
        sockets.add(socket.once("close", () => sockets.delete(socket)));
        if (isCut) process.nextTick(end, socket);
        return socket;
      },
    },
    cut() {
      isCut = true;
      sockets.forEach(end);
    },
    restore() {
      isCut = false;
    },
  };
}
