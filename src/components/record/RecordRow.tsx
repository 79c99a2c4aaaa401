import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { dotted } from "@/domain/common/text";
import { visitorsTitle } from "@/domain/passes/wording";
import { namesOf, platesOf } from "@/domain/record/concerned";
import { Card } from "@/src/components/Card";
import { IconDisc } from "@/src/components/IconDisc";
import { Row } from "@/src/components/Row";
import { Text } from "@/src/components/Text";
import type { RecordLine } from "@/src/hooks/record";
import { radius, space, type Tone, useColumns, useSqueezed } from "@/src/theme";
import { lineLook } from "./line-look";

interface Props {
  line: RecordLine;
  zone: string;
  onOpenPass: (passId: string) => void;
}

const DISC = 38;

/** The table's columns, each with its share of the width. */
const SHARES = { Time: 2, "What happened": 4, Who: 5, "Unit and host": 3, Recorded: 3 };

const useTable = (): boolean => useColumns() === 3;

/** A card on a phone, and a row of a table on a desk. */
export function RecordRow({ line, zone, onOpenPass }: Props): ReactNode {
  const table = useTable();
  const squeezed = useSqueezed();
  const { icon, tone, title, note, by, time, mark } = lineLook(line, zone);
  const { passId, unitLabel, hostName, purpose } = line;
  const names = visitorsTitle(namesOf(line).map((name) => ({ name })));
  const who = dotted(names, platesOf(line).join(", "));
  return (
    <Card
      style={[styles.card, table && styles.line]}
      onPress={passId ? () => onOpenPass(passId) : undefined}
    >
      {!squeezed && <IconDisc icon={icon} tone={tone} size={DISC} />}
      {table ? (
        <>
          <Cell column="Time" main={time} second={mark} />
          <Cell column="What happened" main={title} second={note} tone={tone} />
          <Cell column="Who" main={who} second={purpose} />
          <Cell column="Unit and host" main={unitLabel} second={hostName} />
          <Cell column="Recorded" second={by} />
        </>
      ) : (
        <View style={styles.words}>
          <Row spread wrap gap={0} style={styles.head}>
            <Text variant="label" tone={tone}>
              {title}
            </Text>
            <Second text={time} />
          </Row>
          {!!who && <Text variant="cardTitle">{who}</Text>}
          {!!note && <Text variant="small">{note}</Text>}
          <Second text={dotted(unitLabel, hostName, purpose)} />
          <Row style={styles.foot}>
            <View style={styles.words}>
              <Second text={by} />
            </View>
            <Second text={mark} />
          </Row>
        </View>
      )}
    </Card>
  );
}

/** The titles over the rows, where they form a table. */
export function RecordTitles(): ReactNode {
  if (!useTable()) return null;
  return (
    <Row gap="md" aria-hidden style={styles.titles}>
      {Object.entries(SHARES).map(([title, flex]) => (
        <Text key={title} variant="caption" tone="soft" style={{ flex }}>
          {title}
        </Text>
      ))}
    </Row>
  );
}

function Second({ text }: { text?: string | null }): ReactNode {
  return (
    !!text && (
      <Text variant="small" tone="soft">
        {text}
      </Text>
    )
  );
}

interface CellProps {
  column: keyof typeof SHARES;
  main?: string;
  second?: string | null;
  tone?: Tone;
}

function Cell({ column, main, second, tone }: CellProps): ReactNode {
  return (
    <View style={[styles.words, { flex: SHARES[column] }]}>
      {!!main && (
        <Text variant="label" tone={tone}>
          {main}
        </Text>
      )}
      <Second text={second} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", padding: space.md, marginVertical: -3 },
  line: { alignItems: "center", paddingVertical: space.sm, borderRadius: radius.field },
  titles: {
    paddingLeft: DISC + 2 * space.md + 1,
    paddingRight: space.md + 1,
    marginVertical: -space.xs,
  },
  head: { columnGap: space.sm },
  foot: { alignItems: "flex-end" },
  words: { flex: 1, justifyContent: "center", gap: 2 },
});
