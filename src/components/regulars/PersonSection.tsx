import { type ReactNode, useMemo } from "react";
import { useFormContext } from "react-hook-form";
import { type PastVisitor, visitorSuggester } from "@/domain/passes/presets";
import type { RegularDraft } from "@/domain/regulars/schemas";
import { useBinding } from "@/src/components/form/bind";
import { PhoneAndPlate } from "@/src/components/passes/PhoneAndPlate";
import { SectionCard } from "@/src/components/SectionCard";
import { Suggestions } from "@/src/components/Suggestions";
import { TextBox } from "@/src/components/TextBox";
import { usePastVisitors } from "@/src/hooks/passes";

export function PersonSection(): ReactNode {
  const { control, setValue } = useFormContext<RegularDraft>();
  const name = useBinding({ control, name: "visitor.name" }, "");
  const invited = usePastVisitors();
  const people = useMemo(() => visitorSuggester(invited ?? []), [invited])(name.value, []);

  function take(person: PastVisitor): void {
    setValue("visitor", person, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <SectionCard title="Who" icon="account-outline">
      <TextBox
        ref={name.attach}
        kind="name"
        label="Name"
        placeholder="Your cleaner, driver or carer"
        value={name.value}
        error={name.error}
        onChange={name.change}
        // An error would push the suggestion from under the finger that is pressing it.
        onBlur={people.length > 0 ? undefined : name.touch}
      />
      <Suggestions
        items={people.map((person) => person.name)}
        onPick={(_, at) => people[at] && take(people[at])}
      />
      <PhoneAndPlate control={control} phone="visitor.phone" plate="visitor.vehiclePlate" />
    </SectionCard>
  );
}
