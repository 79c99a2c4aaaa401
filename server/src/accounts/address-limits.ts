import { isIPv6 } from "node:net";
import { HOUR } from "@/domain/common/time";
import type { Limit } from "@/server/src/platform/limits";

/** A whole estate can share one Wi-Fi, so these stop only what no crowd of people would do. */
const perHour = (what: string): Limit => ({
  name: `${what} by address`,
  most: 1000,
  windowMs: HOUR,
  message: `Too many ${what} from this network`,
});

export const ADDRESS_LIMITS = {
  signUps: perHour("sign-ups"),
  wrongPasswords: perHour("wrong passwords"),
  codeRequests: perHour("requests for codes"),
};

/** An IPv4 address, or the first half of an IPv6 one, since a subscriber is given all the rest. */
export function networkOf(address: string): string {
  if (!isIPv6(address) || address.includes(".")) return address.replace(/^::ffff:/i, "");
  const [head = [], tail = []] = address.split("::").map((part) => part.split(":").filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill("0");
  return [...head, ...zeros, ...tail]
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(":");
}
