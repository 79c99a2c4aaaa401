import { type ReactNode, useEffect, useRef } from "react";
import { useFormContext } from "react-hook-form";
import { type Instant, later, SECOND, toInstant } from "@/domain/common/time";
import { windowFromNow } from "@/domain/passes/presets";
import type { PassWindow } from "@/domain/passes/window";
import { useBinding } from "@/src/components/form/bind";
import { MomentBox } from "@/src/components/MomentBox";
import { useNow } from "@/src/hooks/time";

interface Props {
  zone: string;
  /** The start follows the clock until the user picks one. */
  fromNow: boolean;
}

/** `startAt` and `endAt` of the form that a `FormProvider` gives. Until the user picks an end, it moves with the start. */
export function WindowFields({ zone, fromNow }: Props): ReactNode {
  const { control, getValues, resetField, setValue, trigger } = useFormContext<PassWindow>();
  const start = useBinding({ control, name: "startAt", deps: ["endAt"] }, "");
  const end = useBinding({ control, name: "endAt" }, "");
  const picked = useRef({ start: false, end: false });
  const minute = windowFromNow(useNow(5 * SECOND)).startAt;

  useEffect(() => {
    const values = getValues();
    if (fromNow && !picked.current.start && values.startAt !== minute) {
      // As new defaults, so that time passing is no change to ask about on leaving.
      resetField("startAt", { defaultValue: minute });
      if (!picked.current.end) resetField("endAt", { defaultValue: movedEnd(values, minute) });
    }
    void trigger(["startAt", "endAt"]);
  }, [minute, fromNow, getValues, resetField, trigger]);

  function pickStart(startAt: Instant): void {
    picked.current.start = true;
    if (!picked.current.end && startAt && start.value) {
      setValue("endAt", movedEnd(getValues(), startAt), { shouldDirty: true });
    }
    start.pick(startAt);
  }

  function pickEnd(endAt: Instant): void {
    picked.current.end = true;
    end.pick(endAt);
  }

  return (
    <>
      <MomentBox
        label="Start"
        zone={zone}
        value={start.value}
        error={start.error}
        onChange={pickStart}
      />
      <MomentBox label="End" zone={zone} value={end.value} error={end.error} onChange={pickEnd} />
    </>
  );
}

function movedEnd(from: PassWindow, startAt: Instant): Instant {
  return toInstant(later(from.endAt, Date.parse(startAt) - Date.parse(from.startAt)));
}
