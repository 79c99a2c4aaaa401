import { type ReactNode, useMemo, useState } from "react";
import { useFieldArray, type UseFormReturn, useWatch } from "react-hook-form";
import { BLANK_VISITOR, visitorSuggester } from "@/domain/passes/presets";
import { MOST_VISITORS, repeatedNames } from "@/domain/passes/schemas";
import { SectionCard } from "@/src/components/SectionCard";
import { Text } from "@/src/components/Text";
import { usePastVisitors } from "@/src/hooks/passes";
import type { PassValues } from "@/src/validations/passes";
import { VisitorEntry } from "./VisitorEntry";

const namesOf = (visitors: PassValues["visitors"]): string[] => visitors.map(({ name }) => name);

export function VisitorsSection({ form }: { form: UseFormReturn<PassValues> }): ReactNode {
  const { control, getValues } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "visitors" });
  const [active, setActive] = useState(0);

  const invited = usePastVisitors();
  const suggest = useMemo(() => {
    const suggester = visitorSuggester(invited ?? []);
    return (typed: string) => suggester(typed, namesOf(getValues("visitors")));
  }, [invited, getValues]);

  // One name's change can fault another. Having the form check them all would render every field.
  const repeats = useWatch({
    control,
    name: "visitors",
    compute: (visitors) => repeatedNames(namesOf(visitors)),
  });

  const add = (): void => append(BLANK_VISITOR, { shouldFocus: false });

  return (
    <SectionCard
      title="Visitors"
      icon="account-multiple-outline"
      right={<Text variant="small" tone="soft">{`${fields.length} of ${MOST_VISITORS}`}</Text>}
    >
      {fields.map(({ id }, index) => (
        <VisitorEntry
          key={id}
          form={form}
          index={index}
          repeated={repeats.includes(index)}
          suggest={index === active ? suggest : undefined}
          onFocus={setActive}
          onRemove={fields.length > 1 ? remove : undefined}
          onAdd={index === fields.length - 1 && fields.length < MOST_VISITORS ? add : undefined}
        />
      ))}
    </SectionCard>
  );
}
