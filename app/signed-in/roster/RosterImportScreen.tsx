import { type ReactNode, useRef, useState } from "react";
import type { ScreenProps } from "@/app/navigation";
import { countOf } from "@/domain/common/text";
import { tally } from "@/domain/roster/invitations";
import { ConfirmDialog } from "@/src/components/ConfirmDialog";
import { PreviewList } from "@/src/components/roster/PreviewList";
import { RosterSources } from "@/src/components/roster/RosterSources";
import { useHoldScreen } from "@/src/hooks/hold";
import { useImportRoster, useRosterReader } from "@/src/hooks/roster";

export function RosterImportScreen({ navigation, route }: ScreenProps<"RosterImport">): ReactNode {
  const { communityId } = route.params;
  const reader = useRosterReader(communityId);
  const importRoster = useImportRoster();
  const [pasted, setPasted] = useState("");
  const [confirming, setConfirming] = useState(false);
  const { draft } = reader;
  const sent = useRef(false);
  useHoldScreen(pasted.trim() !== "", sent);
  if (!draft) return <RosterSources reader={reader} pasted={pasted} onPaste={setPasted} />;

  const counts = tally(draft.preview.rows);
  const inviting = counts.invite > 0;
  const label = inviting
    ? `Invite ${countOf(counts.invite, "person", "people")}`
    : `Correct ${countOf(counts.update, "invitation")}`;
  const consequences = [
    inviting
      ? "Each gets an e-mail or a text message now. Residents who accept under their own name need no approval."
      : "Their links stay the same, and nothing is sent.",
    counts.skipped > 0 && `${countOf(counts.skipped, "row")} with problems will be left out.`,
  ];

  const send = async (): Promise<void> => {
    const imported = await importRoster.send({ communityId, file: draft.file });
    setConfirming(false);
    sent.current = imported !== undefined;
    if (imported) navigation.popTo("Roster", { communityId });
  };

  return (
    <>
      <PreviewList
        draft={draft}
        counts={counts}
        confirm={
          inviting || counts.update > 0
            ? { label, icon: "send", onPress: () => setConfirming(true) }
            : undefined
        }
        onDiscard={reader.discard}
      />
      <ConfirmDialog
        visible={confirming}
        title={`${label}?`}
        message={consequences.filter(Boolean).join(" ")}
        confirmLabel={inviting ? "Send" : "Save"}
        loading={importRoster.pending}
        onConfirm={send}
        onCancel={() => setConfirming(false)}
      />
    </>
  );
}
