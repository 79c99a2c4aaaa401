import { memo, type ReactNode, useState } from "react";
import { countOf, dotted } from "@/domain/common/text";
import type { ListedGuest } from "@/domain/parties/guest-list";
import { MOST_GUESTS, REPEATED_GUEST, splitGuests } from "@/domain/parties/party";
import { Button } from "@/src/components/Button";
import { IconButton } from "@/src/components/IconButton";
import { Row } from "@/src/components/Row";
import { SectionCard } from "@/src/components/SectionCard";
import { Stack } from "@/src/components/Stack";
import { Text } from "@/src/components/Text";
import { GuestSheet } from "./GuestSheet";

interface Props {
  guests: ListedGuest[];
  /** By the guests' places. */
  problems: (string | undefined)[];
  country: string | null;
  onChange: (guests: ListedGuest[]) => void;
}

/** How a pasted list was read: what needs a look first, then the guests of each pass. */
export const GuestReview = memo(function GuestReview({
  guests,
  problems,
  country,
  onChange,
}: Props): ReactNode {
  const [editing, setEditing] = useState<number>();
  const rows = guests.map((guest, at) => ({ guest, at, problem: problems[at] }));
  const doubtful = rows.filter(({ guest, problem }) => problem ?? guest.note);
  const repeats = rows.filter(({ problem }) => problem === REPEATED_GUEST).length;
  const passes = splitGuests(rows);
  const replace = (at: number, ...by: ListedGuest[]): void =>
    onChange([...guests.slice(0, at), ...by, ...guests.slice(at + 1)]);

  function list(shown: typeof rows, explained: boolean): ReactNode {
    return (
      <Stack gap={explained ? "md" : "xs"}>
        {shown.map(({ guest: { name, phone, vehiclePlate, note }, at, problem }) => (
          <Row key={at} gap={0}>
            <Stack gap={0} grow>
              <Text variant="label" tone={problem ? "danger" : "ink"}>{`${at + 1}. ${name}`}</Text>
              {!!(phone || vehiclePlate) && (
                <Text variant="small" tone="soft">
                  {dotted(phone, vehiclePlate)}
                </Text>
              )}
              {explained && (
                <Text variant="small" tone={problem ? "danger" : "warn"}>
                  {problem ?? note}
                </Text>
              )}
            </Stack>
            <IconButton
              icon="pencil-outline"
              label={`Edit guest ${at + 1}, ${name}`}
              onPress={() => setEditing(at)}
            />
            <IconButton
              icon="trash-can-outline"
              tone="soft"
              label={`Remove guest ${at + 1}, ${name}`}
              onPress={() => replace(at)}
            />
          </Row>
        ))}
      </Stack>
    );
  }

  return (
    <>
      {doubtful.length > 0 && (
        <SectionCard title={`${doubtful.length} to check`} icon="alert-outline">
          {list(doubtful, true)}
          {repeats > 0 && (
            <Button
              variant="tonal"
              size="small"
              label={`Remove ${countOf(repeats, "repeated name")}`}
              onPress={() => onChange(guests.filter((_, at) => problems[at] !== REPEATED_GUEST))}
            />
          )}
        </SectionCard>
      )}
      {passes.map((onPass, index) => (
        <SectionCard
          key={index}
          title={passes.length > 1 ? `Pass ${index + 1} of ${passes.length}` : "Guests"}
          icon="account-group-outline"
          right={
            <Text variant="small" tone="soft">
              {countOf(onPass.length, "guest")}
            </Text>
          }
        >
          {list(onPass, false)}
        </SectionCard>
      ))}
      <Button
        variant="tonal"
        icon="account-plus-outline"
        label="Add guest"
        disabled={guests.length >= MOST_GUESTS}
        onPress={() => setEditing(guests.length)}
      />
      {editing !== undefined && (
        <GuestSheet
          guest={guests[editing]}
          country={country}
          onSave={(guest) => replace(editing, guest)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
});
