import { DELETED_USER } from "@/domain/accounts/types";
import type { Vault } from "@/server/src/platform/vault";

/** A user's name is stored in `users.sealed_name` and nowhere else, so a purge removes it whole. */
export function openName(vault: Vault, sealedName: Buffer | null): string {
  return sealedName ? vault.open<string>(sealedName) : DELETED_USER;
}

export type NameReader = (userId: string, sealedName: Buffer | null) => string;

/** Opens each person's name once, for a list in which the same few recur. */
export function nameReader(vault: Vault): NameReader {
  const names = new Map<string, string>();
  return (userId, sealedName) => {
    const name = names.get(userId) ?? openName(vault, sealedName);
    names.set(userId, name);
    return name;
  };
}
