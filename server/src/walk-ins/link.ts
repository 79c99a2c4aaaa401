import { timingSafeEqual } from "node:crypto";
import type { Context } from "@/server/src/platform/context";
import type { Vault } from "@/server/src/platform/vault";

/*
 * The host's link holds the pass's id and 128 bits of a keyed hash of it. Nothing is stored, and
 * no answer of the API holds it. It works once because a request can be answered only once.
 */

const HALF = 16;

function proofOf(vault: Vault, id: Buffer): Buffer {
  return vault.hash("walk-in link", id).subarray(0, HALF);
}

export function answerLink({ settings, vault }: Context, passId: string): string {
  const id = Buffer.from(passId.replaceAll("-", ""), "hex");
  return `${settings.publicUrl}/w/${Buffer.concat([id, proofOf(vault, id)]).toString("base64url")}`;
}

/** Null for a secret that `answerLink` didn't make. */
export function linkedPassId(vault: Vault, secret: string): string | null {
  const bytes = Buffer.from(secret, "base64url");
  if (bytes.length !== 2 * HALF || bytes.toString("base64url") !== secret) return null;
  const id = bytes.subarray(0, HALF);
  // PostgreSQL reads a UUID with or without its hyphens.
  return timingSafeEqual(bytes.subarray(HALF), proofOf(vault, id)) ? id.toString("hex") : null;
}
