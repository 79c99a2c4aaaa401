import type { ReactNode } from "react";
import { INVITATION_DAYS } from "@/domain/roster/invitations";
import { Button } from "@/src/components/Button";
import { CardGrid } from "@/src/components/CardGrid";
import { Notice } from "@/src/components/Notice";
import { Screen } from "@/src/components/Screen";
import { SectionCard } from "@/src/components/SectionCard";
import { SectionTitle } from "@/src/components/SectionTitle";
import { Stack } from "@/src/components/Stack";
import { TextBox } from "@/src/components/TextBox";
import { ValueRow } from "@/src/components/ValueRow";
import type { RosterReader, RosterSource } from "@/src/hooks/roster";
import { useShare } from "@/src/hooks/share";

const TEMPLATE = {
  name: "roster.csv",
  type: "text/csv",
  text: "\ufeffUnit,Name,E-mail,Phone,Role\r\n",
};

interface Props {
  reader: RosterReader;
  pasted: string;
  onPaste: (text: string) => void;
}

export function RosterSources({ reader, pasted, onPaste }: Props): ReactNode {
  const share = useShare();
  const problemOf = (source: RosterSource): ReactNode =>
    reader.problem?.source === source && <Notice tone="danger" message={reader.problem.message} />;
  return (
    <Screen>
      <SectionTitle
        large
        title="Invite everyone at once"
        subtitle={`You see how each row was read before anything is sent. Each person then gets a link that works once, for ${INVITATION_DAYS} days.`}
      />
      <CardGrid even maxColumns={2}>
        <SectionCard
          icon="file-table-outline"
          title="From a file"
          subtitle="CSV or .xlsx, up to 10,000 rows and 5 MB, with these columns:"
        >
          <Stack gap="sm">
            <ValueRow label="Unit" value="Needed for residents" />
            <ValueRow label="Name" value="Whole, or first and last" />
            <ValueRow label="E-mail, Phone" value="At least one" />
            <ValueRow label="Role" value="Resident, if left empty" />
          </Stack>
          {problemOf("file")}
          <Button
            label="Choose a file"
            icon="file-upload-outline"
            loading={reader.reading === "file"}
            onPress={reader.readFile}
          />
          <Button
            variant="text"
            size="small"
            label="Get a blank roster"
            icon="download-outline"
            onPress={() => share.file(TEMPLATE)}
          />
        </SectionCard>
        <SectionCard
          icon="content-paste"
          title="By pasting"
          subtitle="Copy a sheet's cells with their header row"
        >
          <TextBox
            label="Pasted cells"
            kind="name"
            multiline
            lines={5}
            placeholder={"Unit, Name, E-mail\nB-12, Ana Cruz, ana@example.com"}
            value={pasted}
            onChange={onPaste}
          />
          {problemOf("paste")}
          <Button
            variant="tonal"
            label="Preview"
            disabled={pasted.trim() === ""}
            loading={reader.reading === "paste"}
            onPress={() => reader.readPasted(pasted)}
          />
        </SectionCard>
      </CardGrid>
    </Screen>
  );
}
