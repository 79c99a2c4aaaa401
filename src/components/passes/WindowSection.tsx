import { type ReactNode, useEffect } from "react";
import { useFormContext } from "react-hook-form";
import { type Instant, later, localDay, SECOND, toInstant } from "@/domain/common/time";
import type { Community } from "@/domain/communities/types";
import { windowFromNow } from "@/domain/passes/presets";
import type { PassWindow } from "@/domain/passes/window";
import { ButtonRow } from "@/src/components/ButtonRow";
import { useBinding } from "@/src/components/form/bind";
import { MomentBox } from "@/src/components/MomentBox";
import { SectionCard } from "@/src/components/SectionCard";
import { useNow } from "@/src/hooks/time";

interface Props {
  community: Community;
  /** Said in place of the address, if the community approves passes. */
  approval: string;
  /** The start follows the clock until the user picks one. */
  fromNow: boolean;
  right?: ReactNode;
}

/**
 * Where and when: `startAt` and `endAt` of the form that a `FormProvider` gives. Until the user
 * picks an end, it moves with the start.
 */
export function WindowSection({ community, approval, fromNow, right }: Props): ReactNode {
  const { control, getFieldState, getValues, resetField, setValue, trigger } =
    useFormContext<PassWindow>();
  const start = useBinding({ control, name: "startAt", deps: ["endAt"] }, "");
  const end = useBinding({ control, name: "endAt" }, "");
  const now = useNow(5 * SECOND);
  const minute = windowFromNow(now).startAt;

  useEffect(() => {
    const values = getValues();
    if (fromNow && !getFieldState("startAt").isTouched && values.startAt !== minute) {
      // As new defaults, so that time passing is no change to ask about on leaving.
      resetField("startAt", { defaultValue: minute });
      if (!getFieldState("endAt").isTouched) {
        resetField("endAt", { defaultValue: movedEnd(values, minute) });
      }
    }
    void trigger(["startAt", "endAt"]);
  }, [minute, fromNow, getFieldState, getValues, resetField, trigger]);

  function pickStart(startAt: Instant): void {
    if (!getFieldState("endAt").isTouched && startAt && start.value) {
      setValue("endAt", movedEnd(getValues(), startAt), { shouldDirty: true });
    }
    start.pick(startAt);
  }

  const clock = { zone: community.timeZone, today: localDay(now, community.timeZone) };
  return (
    <SectionCard
      icon="map-marker-outline"
      title={community.name}
      subtitle={community.requiresPassApproval ? approval : community.address}
      right={right}
    >
      <ButtonRow>
        <MomentBox
          {...clock}
          label="Start"
          value={start.value}
          error={start.error}
          onChange={pickStart}
        />
        <MomentBox {...clock} label="End" value={end.value} error={end.error} onChange={end.pick} />
      </ButtonRow>
    </SectionCard>
  );
}

function movedEnd(from: PassWindow, startAt: Instant): Instant {
  return toInstant(later(from.endAt, Date.parse(startAt) - Date.parse(from.startAt)));
}
