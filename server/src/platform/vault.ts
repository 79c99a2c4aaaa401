import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  randomBytes,
} from "node:crypto";

export interface DataKey {
  id: string;
  bytes: Buffer;
}

/** Encrypts personal text, and makes the keyed hashes by which it is looked up. */
export interface Vault {
  /** Any JSON value, under the newest key: id length, id, nonce, ciphertext, tag. */
  seal: (value: unknown) => Buffer;
  open: <Value>(sealed: Buffer) => Value;
  /** Equal texts give equal hashes, within one purpose. */
  hash: (purpose: string, text: string | Uint8Array) => Buffer;
}

const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** How everything sealed under this key begins. */
export function sealPrefix(keyId: string): Buffer {
  return Buffer.concat([Buffer.of(keyId.length), Buffer.from(keyId, "latin1")]);
}

export function openVault(dataKeys: [DataKey, ...DataKey[]], lookupKey: Buffer): Vault {
  const keys = new Map(dataKeys.map(({ id, bytes }) => [id, createSecretKey(bytes)]));
  const newest = createSecretKey(dataKeys[0].bytes);
  const prefix = sealPrefix(dataKeys[0].id);
  const hashKey = createSecretKey(lookupKey);
  return {
    seal(value) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, newest, nonce);
      const text = cipher.update(JSON.stringify(value), "utf8");
      return Buffer.concat([prefix, nonce, text, cipher.final(), cipher.getAuthTag()]);
    },
    open<Value>(sealed: Buffer) {
      const nonceAt = 1 + sealed.readUInt8(0);
      const textAt = nonceAt + NONCE_BYTES;
      const keyId = sealed.toString("latin1", 1, nonceAt);
      const key = keys.get(keyId);
      if (!key) throw new Error(`Stored data needs the key "${keyId}", which DATA_KEYS lacks`);
      const decipher = createDecipheriv(CIPHER, key, sealed.subarray(nonceAt, textAt));
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      const text = decipher.update(sealed.subarray(textAt, -TAG_BYTES));
      decipher.final();
      return JSON.parse(text.toString()) as Value;
    },
    hash: (purpose, text) =>
      createHmac("sha256", hashKey).update(`${purpose}\0`).update(text).digest(),
  };
}

/** For one request about many people, whose contacts and beginnings of names recur. */
export function rememberingHashes(vault: Vault): Vault {
  const known = new Map<string, Buffer>();
  return {
    ...vault,
    hash(purpose, text) {
      if (typeof text !== "string") return vault.hash(purpose, text);
      const key = `${purpose}\0${text}`;
      const hash = known.get(key) ?? vault.hash(purpose, text);
      known.set(key, hash);
      return hash;
    },
  };
}
