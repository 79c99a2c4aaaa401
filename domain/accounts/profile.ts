import type { InferType } from "yup";
import { requirePhone } from "@/domain/api/input";
import { email, fields, line, optionalLine, phone } from "@/domain/common/fields";
import { nameKey } from "@/domain/common/text";
import { HOUR } from "@/domain/common/time";
import { DELETED_USER, type Profile } from "./types";

export const MY_DATA_FILE = "gatelight-my-data.json";

export const DOWNLOADS = {
  name: "data downloads",
  most: 10,
  windowMs: HOUR,
  message: "Too many downloads",
};

export const EMPTY_PROFILE: Profile = {
  fullName: "",
  phone: "",
  contactEmail: "",
  address: { unit: "", street: "", city: "" },
};

export function fullName() {
  return line("Enter your full name", 2, 80).test(
    "reserved",
    "Enter your own name",
    (name) => !name || nameKey(name) !== nameKey(DELETED_USER),
  );
}

/** A field that is left out stays as it is; a blank or null one is cleared. */
export const profileChanges = fields({
  fullName: fullName().optional(),
  phone: phone(),
  contactEmail: email(),
  address: fields({ unit: optionalLine(40), street: optionalLine(120), city: optionalLine(80) })
    .optional()
    .default(undefined),
});

export type ProfileChanges = InferType<typeof profileChanges>;

function changed(old: string, sent: string | null | undefined): string {
  return sent === undefined ? old : (sent ?? "");
}

export function changeProfile(profile: Profile, changes: ProfileChanges): Profile {
  return {
    fullName: changed(profile.fullName, changes.fullName),
    phone: changed(profile.phone, changes.phone && requirePhone(changes.phone, null, "phone")),
    contactEmail: changed(profile.contactEmail, changes.contactEmail),
    address: {
      unit: changed(profile.address.unit, changes.address?.unit),
      street: changed(profile.address.street, changes.address?.street),
      city: changed(profile.address.city, changes.address?.city),
    },
  };
}
