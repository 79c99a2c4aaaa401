import type { Instant } from "@/domain/common/time";

/** Stands in the record for someone whose data has been deleted. */
export const DELETED_USER = "Deleted user";

export interface Address {
  unit: string;
  street: string;
  city: string;
}

/** How a community's admins can reach someone. A part that wasn't given is empty. */
export interface ContactDetails {
  phone: string;
  contactEmail: string;
  address: Address;
}

export interface Profile extends ContactDetails {
  /** Empty until the profile is set up. */
  fullName: string;
}

export interface User extends Profile {
  id: string;
  authUid: string;
  /** An account has a password exactly when it has this address. */
  signInEmail: string | null;
  signInEmailConfirmed: boolean;
  signInPhone: string | null;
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

export type ContactKind = "email" | "phone";

export interface Country {
  /** Such as NG. */
  code: string;
  name: string;
  /** Such as +234. */
  callingCode: string;
}

export interface SignInOptions {
  phoneSignIn: boolean;
  /** The countries that codes are texted to, by name. */
  phoneCountries: Country[];
}

/** One device on which the user is signed in. */
export interface DeviceSignIn {
  id: string;
  /** Such as "Chrome on Windows". */
  device: string;
  current: boolean;
  createdAt: Instant;
  lastActiveAt: Instant;
}
