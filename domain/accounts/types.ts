import type { Instant } from "@/domain/common/time";

/** Stands in the record for someone whose data has been deleted. */
export const DELETED_USER = "Deleted user";

export interface Address {
  unit: string;
  street: string;
  city: string;
}

export interface User {
  id: string;
  authUid: string;
  /** Empty until the profile is set up. */
  fullName: string;
  phone: string;
  contactEmail: string;
  address: Address;
  createdAt: Instant;
  deletionRequestedAt: Instant | null;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface SignedIn extends Tokens {
  user: User;
}
