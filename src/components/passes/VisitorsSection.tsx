import { type ReactNode, useEffect, useMemo, useState } from "react";
import { useFieldArray, type UseFormReturn, useWatch } from "react-hook-form";
import { BLANK_VISITOR, visitorSuggester } from "@/domain/passes/presets";
import { MOST_VISITORS, repeatedNames } from "@/domain/passes/schemas";
import { Button } from "@/src/components/Button";
import { SectionCard } from "@/src/components/SectionCard";
import { Text } from "@/src/components/Text";
import { usePastVisitors } from "@/src/hooks/passes";
import type { PassValues } from "@/src/validations/passes";
import { VisitorEntry } from "./VisitorEntry";

const namesOf = (visitors: PassValues["visitors"]): string[] => visitors.map(({ name }) => name);

export function VisitorsSection({ form }: { form: UseFormReturn<PassValues> }): ReactNode {
  const { control, getValues, trigger } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "visitors" });
  const [active, setActive] = useState(0);

  const invited = usePastVisitors();
  const suggest = useMemo(() => {
    const suggester = visitorSuggester(invited ?? []);
    return (typed: string) => suggester(typed, namesOf(getValues("visitors")));
  }, [invited, getValues]);

  // A change to one name can give another its error, or take it away.
  const repeats = useWatch({
    control,
    name: "visitors",
    compute: (visitors) => repeatedNames(namesOf(visitors)).join(),
  });
  useEffect(() => {
    const typed = getValues("visitors").flatMap(({ name }, at) =>
      name ? [`visitors.${at}.name` as const] : [],
    );
    if (typed.length > 0) void trigger(typed);
  }, [repeats, getValues, trigger]);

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
          suggest={index === active ? suggest : undefined}
          onFocus={setActive}
          onRemove={fields.length > 1 ? remove : undefined}
        />
      ))}
      <Button
        variant="tonal"
        size="small"
        icon="account-plus-outline"
        label="Add visitor"
        disabled={fields.length >= MOST_VISITORS}
        onPress={() => append(BLANK_VISITOR, { shouldFocus: false })}
      />
    </SectionCard>
  );
}
