import type { CommunityAccess } from "@/domain/api/route";
import type { Role } from "./types";

const ROLES_WITH: Record<CommunityAccess, readonly Role[]> = {
  member: ["resident", "guard", "admin"],
  staff: ["guard", "admin"],
  admin: ["admin"],
};

export const ROLE_LABELS: Record<Role, string> = {
  resident: "Resident",
  guard: "Guard",
  admin: "Admin",
};

export const A_ROLE: Record<Role, string> = {
  resident: "a resident",
  guard: "a guard",
  admin: "an admin",
};

/** `role` is that of an approved membership; anyone else has none. */
export function hasAccess(role: Role | null | undefined, access: CommunityAccess): boolean {
  return role != null && ROLES_WITH[access].includes(role);
}
