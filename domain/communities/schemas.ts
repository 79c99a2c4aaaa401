import { CODE_LENGTH, readCode } from "@/domain/common/codes";
import {
  choice,
  exactText,
  fields,
  flag,
  line,
  optionalLine,
  tidiedText,
} from "@/domain/common/fields";
import { isTimeZone } from "@/domain/common/time";
import { ROLES } from "./types";

export const LONGEST_UNIT = 40;

const unitLabel = () => optionalLine(LONGEST_UNIT);

/** Words of a name or a unit. */
export const peopleQuery = () => exactText().max(100, "Use at most 100 characters");

export const settingsSchema = fields({
  name: line("Enter the community's name", 2, 80),
  address: line("Enter the address", 3, 200),
  timeZone: line("Choose a time zone", 1, 64).test(
    "zone",
    "Choose a time zone, like Africa/Lagos",
    (name) => !name || isTimeZone(name),
  ),
  requiresPassApproval: flag(),
  allowsReentry: flag(),
});

export const joinSchema = fields({
  inviteCode: tidiedText(readCode)
    .required("Enter the invite code")
    .test(
      "code",
      "An invite code has 8 letters and digits",
      (code) => !code || code.length === CODE_LENGTH,
    ),
  unitLabel: unitLabel(),
});

/** What an admin sets on approval, or changes later. What is left out stays as it is. */
export const placeSchema = fields({ role: choice(ROLES), unitLabel: unitLabel() });
