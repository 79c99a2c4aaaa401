import { type ComponentProps, type ReactNode, useMemo, useState } from "react";
import { countOf } from "@/domain/common/text";
import type { RosterTally, RowOutcome, RowPlace } from "@/domain/roster/types";
import { type Action, Button } from "@/src/components/Button";
import { CardList } from "@/src/components/CardList";
import { Notice } from "@/src/components/Notice";
import { SectionTitle } from "@/src/components/SectionTitle";
import { Segments } from "@/src/components/Segments";
import { StatTiles } from "@/src/components/StatTiles";
import { StatusBadge } from "@/src/components/StatusBadge";
import { Text } from "@/src/components/Text";
import type { RosterDraft } from "@/src/hooks/roster";
import { RosterLine, RosterTitles } from "./RosterLine";

const LOOKS: Record<RowOutcome, ComponentProps<typeof StatusBadge>> = {
  invite: { label: "To invite", tone: "good", icon: "send-outline" },
  update: { label: "To correct", tone: "info", icon: "pencil-outline" },
  invited: { label: "Already invited", tone: "quiet", icon: "email-check-outline" },
  joined: { label: "Already joined", tone: "quiet", icon: "account-check-outline" },
  withdrawn: { label: "Withdrawn", tone: "quiet", icon: "email-remove-outline" },
  skipped: { label: "Left out", tone: "danger" },
};

const labelOf = ({ row, sheet }: RowPlace): string =>
  sheet === undefined ? `Row ${row}` : `${sheet}, row ${row}`;

interface Props {
  draft: RosterDraft;
  counts: RosterTally;
  /** Left out where confirming would do nothing. */
  confirm?: Action;
  onDiscard: () => void;
}

export function PreviewList({ draft, counts, confirm, onDiscard }: Props): ReactNode {
  const { rows, problems, notes } = draft.preview;
  const { messages, faulty } = useMemo(() => {
    const byRow = new Map<string, string[]>();
    for (const problem of problems) {
      byRow.set(labelOf(problem), [...(byRow.get(labelOf(problem)) ?? []), problem.message]);
    }
    return { messages: byRow, faulty: rows.filter((row) => byRow.has(labelOf(row))) };
  }, [problems, rows]);
  const [shown, setShown] = useState<"all" | "problems">(faulty.length > 0 ? "problems" : "all");

  return (
    <CardList
      items={shown === "all" ? rows : faulty}
      keyOf={labelOf}
      isFullWidth={() => true}
      action={confirm}
      empty={{
        icon: "check-circle-outline",
        tone: "good",
        title: "No problems",
        message: "Every row was read.",
      }}
      header={
        <>
          <SectionTitle
            title={draft.name}
            subtitle={`${countOf(rows.length, "row")} read. Nothing is sent yet.`}
            right={<Button variant="text" size="small" label="Start again" onPress={onDiscard} />}
          />
          <StatTiles
            stats={[
              { label: "To invite", value: counts.invite, icon: "send-outline", tone: "good" },
              {
                label: "Left out",
                value: counts.skipped,
                icon: "alert-circle-outline",
                tone: counts.skipped > 0 ? "danger" : "quiet",
              },
              {
                label: "Already known",
                value: rows.length - counts.invite - counts.skipped,
                icon: "account-check-outline",
              },
            ]}
          />
          {!confirm && <Notice message="There is nobody new to invite." />}
          {notes.length > 0 && (
            <Notice tone="quiet" message={notes.map((note) => `${note}.`).join("\n")} />
          )}
          <Segments
            label="Rows"
            value={shown}
            onChange={setShown}
            options={[
              { value: "all", label: "All rows" },
              { value: "problems", label: "Problems", count: faulty.length },
            ]}
          />
          <RosterTitles of="preview" />
        </>
      }
      renderItem={(row) => (
        <RosterLine
          person={row}
          place={labelOf(row)}
          badge={<StatusBadge {...LOOKS[row.outcome]} />}
        >
          {messages.get(labelOf(row))?.map((message) => (
            <Text
              key={message}
              variant="small"
              tone={row.outcome === "skipped" ? "danger" : "warn"}
            >
              {message}.
            </Text>
          ))}
        </RosterLine>
      )}
    />
  );
}
