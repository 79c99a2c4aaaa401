import { useState, type ReactNode } from "react";
import { dotted } from "@/domain/common/text";
import {
  atLocal,
  displayZone,
  formatInZone,
  isElsewhere,
  toInstant,
  type Instant,
} from "@/domain/common/time";
import { DateBox, type DateBoxProps } from "./DateBox";

export interface MomentBoxProps extends Omit<DateBoxProps, "mode"> {
  zone: string;
  /** "" for none. */
  value: Instant;
}

/** An instant, picked on the wall clock of `zone`, which is named when the device's clock differs. */
export function MomentBox({ zone, value, onChange, hint, ...box }: MomentBoxProps): ReactNode {
  const [openedAt] = useState(Date.now);
  const elsewhere = isElsewhere(zone, value || openedAt);
  return (
    <DateBox
      mode="datetime"
      value={value && formatInZone(value, zone, "yyyy-MM-dd'T'HH:mm")}
      onChange={(wall) =>
        onChange(wall && toInstant(atLocal(wall.slice(0, 10), wall.slice(11), zone)))
      }
      hint={dotted(elsewhere && displayZone(zone), hint)}
      {...box}
    />
  );
}
