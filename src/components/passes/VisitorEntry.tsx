import { memo, type ReactNode, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { displayPhone } from "@/domain/common/phone";
import type { PastVisitor } from "@/domain/passes/presets";
import { REPEATED_NAME } from "@/domain/passes/schemas";
import { Button } from "@/src/components/Button";
import { useBinding } from "@/src/components/form/bind";
import { IconButton } from "@/src/components/IconButton";
import { Stack } from "@/src/components/Stack";
import { Suggestions } from "@/src/components/Suggestions";
import { TextBox } from "@/src/components/TextBox";
import { makeStyles } from "@/src/theme";
import type { PassValues } from "@/src/validations/passes";
import { PhoneAndPlate } from "./PhoneAndPlate";

interface Props {
  form: UseFormReturn<PassValues>;
  index: number;
  /** An earlier visitor has the same name. */
  repeated: boolean;
  /** Given only to the entry that was typed in last. */
  suggest?: (typed: string) => PastVisitor[];
  onFocus: (index: number) => void;
  onRemove?: (index: number) => void;
}

/** One visitor's fields. Phone and plate stay folded away until they are wanted. */
export const VisitorEntry = memo(function VisitorEntry(props: Props): ReactNode {
  const { form, index, repeated, suggest, onFocus, onRemove } = props;
  const { control } = form;
  const styles = useStyles();
  const path = `visitors.${index}` as const;
  const who = `visitor ${index + 1}`;
  const name = useBinding({ control, name: `${path}.name` }, "");
  const [first] = useState(() => ({ ...form.getValues(path) }));
  const [unfolded, setUnfolded] = useState(Boolean(first.phone || first.vehiclePlate));
  const ownError = name.error === REPEATED_NAME ? undefined : name.error;
  const people = suggest?.(name.value) ?? [];

  function take(person: PastVisitor): void {
    const details = {
      phone: person.phone && displayPhone(person.phone),
      vehiclePlate: person.vehiclePlate,
    };
    for (const field of ["phone", "vehiclePlate"] as const) {
      if (!details[field]) continue;
      form.setValue(`${path}.${field}`, details[field], { shouldValidate: true });
      setUnfolded(true);
    }
    name.pick(person.name);
  }

  return (
    <Stack gap="sm">
      <TextBox
        ref={name.attach}
        kind="name"
        label={onRemove ? `Name of ${who}` : "Name"}
        aria-label={`Name of ${who}`}
        placeholder="Who is coming?"
        autoFocus={first.name === ""}
        enterKeyHint="done"
        value={name.value}
        error={repeated ? REPEATED_NAME : ownError}
        onChange={name.change}
        onFocus={() => onFocus(index)}
        // An error would push the suggestion from under the finger that is pressing it.
        onBlur={people.length > 0 ? undefined : name.touch}
        right={
          onRemove && (
            <IconButton
              icon="trash-can-outline"
              tone="soft"
              label={`Remove ${who}`}
              onPress={() => onRemove(index)}
            />
          )
        }
      />
      <Suggestions
        items={people.map((person) => person.name)}
        onPick={(_, at) => people[at] && take(people[at])}
      />
      {unfolded ? (
        <PhoneAndPlate
          control={control}
          phone={`${path}.phone`}
          plate={`${path}.vehiclePlate`}
          who={who}
        />
      ) : (
        <Button
          variant="text"
          size="small"
          icon="plus"
          label="Phone or plate"
          aria-label={`Phone or plate for ${who}`}
          onPress={() => setUnfolded(true)}
          style={styles.unfold}
        />
      )}
    </Stack>
  );
});

const useStyles = makeStyles(({ space }) => ({
  unfold: { alignSelf: "flex-start", marginLeft: -space.md, marginVertical: -space.xs },
}));
