import { unitKey } from "@/domain/common/units";
import type { Vault } from "@/server/src/platform/vault";

/**
 * The search token that only the passes of exactly this unit have. The tokens of words can't
 * serve: those of unit 7 are also on every pass with a 7 in a plate.
 */
export function passUnitToken(vault: Vault, communityId: string, unitLabel: string): number {
  return vault.hash(`unit ${communityId}`, unitKey(unitLabel)).readInt32BE();
}
