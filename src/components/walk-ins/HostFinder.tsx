import { type ReactNode, useState } from "react";
import type { DirectoryEntry } from "@/domain/communities/types";
import { MemberRow } from "@/src/components/MemberRow";
import { Notice } from "@/src/components/Notice";
import { SearchBox } from "@/src/components/SearchBox";
import { Spinner } from "@/src/components/Spinner";
import { Text } from "@/src/components/Text";
import { useHostSearch } from "@/src/hooks/walk-ins";

/** About what fits above a phone's keyboard. */
const MOST_SHOWN = 6;

interface Props {
  communityId: string;
  onPick: (host: DirectoryEntry) => void;
}

export function HostFinder({ communityId, onPick }: Props): ReactNode {
  const [typed, setTyped] = useState("");
  const { items, error, onRefresh } = useHostSearch(communityId, typed);
  const only = items?.length === 1 && items[0];

  function results(): ReactNode {
    if (typed.trim() === "") return null;
    if (error) {
      return (
        <Notice tone="warn" message={error} action={{ label: "Try again", onPress: onRefresh }} />
      );
    }
    if (!items) return <Spinner label="Searching" />;
    if (items.length === 0) return <Notice tone="quiet" message="Nobody has that name or unit." />;
    return (
      <>
        {items.slice(0, MOST_SHOWN).map((host) => (
          <MemberRow
            key={host.userId}
            name={host.fullName}
            line={host.unitLabel}
            onPress={() => onPick(host)}
          />
        ))}
        {items.length > MOST_SHOWN && (
          <Text variant="small" tone="soft">
            There are more. Add a name or the whole unit.
          </Text>
        )}
      </>
    );
  }

  return (
    <>
      <SearchBox
        autoFocus
        label="Resident's unit or name"
        value={typed}
        onChange={setTyped}
        onSubmitEditing={() => only && onPick(only)}
      />
      {results()}
    </>
  );
}
