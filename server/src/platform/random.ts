import { randomBytes, randomInt } from "node:crypto";
import { v7 } from "uuid";
import { makeCode } from "@/domain/common/codes";

/** Ids rise with time, which keeps index writes together. */
export function newId(): string {
  return v7();
}

export function newCode(): string {
  return makeCode(randomInt);
}

/** 128 bits for a link, 256 for a token. */
export function newSecret(bits: 128 | 256): string {
  return randomBytes(bits / 8).toString("base64url");
}
