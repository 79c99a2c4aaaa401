import type { Searchable } from "@/domain/common/search";
import type { PassRecord } from "./types";

/** What a pass itself is found by. Its host's name belongs to the host, who may be deleted. */
export function passSearchable(pass: Pick<PassRecord, "unitLabel" | "guests">): Searchable {
  return {
    texts: [pass.unitLabel, ...pass.guests.map((guest) => guest.name)],
    plates: pass.guests.map((guest) => guest.vehiclePlate),
  };
}
