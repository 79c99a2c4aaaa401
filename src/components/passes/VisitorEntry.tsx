import { memo, type ReactNode, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import type { PastVisitor } from "@/domain/passes/presets";
import { REPEATED_NAME } from "@/domain/passes/schemas";
import { Button } from "@/src/components/Button";
import { useBinding } from "@/src/components/form/bind";
import { IconButton } from "@/src/components/IconButton";
import { Row } from "@/src/components/Row";
import { Stack } from "@/src/components/Stack";
import { Suggestions } from "@/src/components/Suggestions";
import { TextBox } from "@/src/components/TextBox";
import { makeStyles } from "@/src/theme";
import type { PassValues } from "@/src/validations/passes";
import { PhoneAndPlate } from "./PhoneAndPlate";

const LINK = { variant: "text", size: "small" } as const;

interface Props {
  form: UseFormReturn<PassValues>;
  index: number;
  /** An earlier visitor has the same name. */
  repeated: boolean;
  /** Given only to the entry that was typed in last. */
  suggest?: (typed: string) => PastVisitor[];
  onFocus: (index: number) => void;
  onRemove?: (index: number) => void;
  /** Given only to the last entry, while there is room for another. */
  onAdd?: () => void;
}

/** One visitor's fields. Phone and plate stay folded away until they are wanted. */
export const VisitorEntry = memo(function VisitorEntry(props: Props): ReactNode {
  const { form, index, repeated, suggest, onFocus, onRemove, onAdd } = props;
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
    for (const field of ["phone", "vehiclePlate"] as const) {
      if (!person[field]) continue;
      form.setValue(`${path}.${field}`, person[field], { shouldValidate: true });
      setUnfolded(true);
    }
    name.pick(person.name);
  }

  return (
    <Stack gap="sm" style={index > 0 && styles.ruled}>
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
      {unfolded && (
        <PhoneAndPlate
          control={control}
          phone={`${path}.phone`}
          plate={`${path}.vehiclePlate`}
          who={who}
        />
      )}
      {(!unfolded || onAdd) && (
        <Row wrap gap={0} style={styles.more}>
          {!unfolded && (
            <Button
              {...LINK}
              icon="plus"
              label="Phone or plate"
              aria-label={`Phone or plate for ${who}`}
              onPress={() => setUnfolded(true)}
              style={[styles.link, styles.unfold]}
            />
          )}
          {onAdd && (
            <Button
              {...LINK}
              icon="account-plus-outline"
              label="Add visitor"
              onPress={onAdd}
              style={styles.link}
            />
          )}
        </Row>
      )}
    </Stack>
  );
});

const useStyles = makeStyles(({ colors, space }) => ({
  ruled: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.edge },
  more: { marginHorizontal: -space.sm, marginTop: -space.xs, marginBottom: -space.sm },
  link: { paddingHorizontal: space.sm, gap: space.xs },
  unfold: { marginRight: "auto" },
}));
