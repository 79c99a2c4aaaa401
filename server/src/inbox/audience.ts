import type { WebSocket } from "@fastify/websocket";
import type { Caller } from "@/server/src/platform/subject";

export interface Listener extends Pick<Caller, "userId" | "signInId"> {
  socket: WebSocket;
  /** Where its user is a guard or an admin. Null until that has been read for the first time. */
  staffOf: string[] | null;
}

class Groups {
  private readonly groups = new Map<string, Set<Listener>>();

  add(key: string, listener: Listener): void {
    this.groups.set(key, (this.groups.get(key) ?? new Set<Listener>()).add(listener));
  }

  delete(key: string, listener: Listener): void {
    const group = this.groups.get(key);
    if (group?.delete(listener) && group.size === 0) this.groups.delete(key);
  }

  get(key: string): Listener[] {
    return [...(this.groups.get(key) ?? [])];
  }
}

/** This process's signed-in sockets, by user and by the communities that they work for. */
export class Audience {
  private readonly listeners = new Set<Listener>();
  private readonly byUser = new Groups();
  private readonly byCommunity = new Groups();

  add(listener: Listener): void {
    this.listeners.add(listener);
    this.byUser.add(listener.userId, listener);
  }

  remove(listener: Listener): void {
    this.setStaffOf(listener, []);
    this.listeners.delete(listener);
    this.byUser.delete(listener.userId, listener);
  }

  setStaffOf(listener: Listener, communityIds: string[]): void {
    if (!this.listeners.has(listener)) return;
    for (const id of listener.staffOf ?? []) this.byCommunity.delete(id, listener);
    for (const id of communityIds) this.byCommunity.add(id, listener);
    listener.staffOf = communityIds;
  }

  everyone(): Listener[] {
    return [...this.listeners];
  }

  /** Oldest first. */
  ofUser(userId: string): Listener[] {
    return this.byUser.get(userId);
  }

  staffOf(communityId: string): Listener[] {
    return this.byCommunity.get(communityId);
  }
}
