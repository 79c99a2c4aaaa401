import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { visitorsTitle } from "@/domain/passes/wording";
import { namesOf, platesOf } from "@/domain/record/concerned";
import { Card } from "@/src/components/Card";
import { IconDisc } from "@/src/components/IconDisc";
import { Row } from "@/src/components/Row";
import { Text } from "@/src/components/Text";
import type { RecordLine } from "@/src/hooks/record";
import { space, type Tone, useColumns } from "@/src/theme";
import { lineLook } from "./line-look";

interface Props {
  line: RecordLine;
  zone: string;
  onOpenPass: (passId: string) => void;
}

const joined = (...parts: (string | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");

/** A card on a phone, and a row of a table on a desk. */
export function RecordRow({ line, zone, onOpenPass }: Props): ReactNode {
  const onDesk = useColumns() === 3;
  const { icon, tone, title, note, by, time, mark } = lineLook(line, zone);
  const { passId, unitLabel, hostName, purpose } = line;
  const names = visitorsTitle(namesOf(line).map((name) => ({ name })));
  const plates = platesOf(line).join(", ");
  return (
    <Card style={styles.card} onPress={passId ? () => onOpenPass(passId) : undefined}>
      <IconDisc icon={icon} tone={tone} size={38} />
      {onDesk ? (
        <>
          <Cell share={2} main={time} second={mark} />
          <Cell share={4} main={title} second={note} tone={tone} />
          <Cell share={5} main={joined(names, plates)} second={purpose} />
          <Cell share={3} main={unitLabel} second={hostName} />
          <Cell share={3} second={by} />
        </>
      ) : (
        <View style={styles.words}>
          <Row spread wrap>
            <Text variant="label" tone={tone}>
              {title}
            </Text>
            <Second text={joined(mark, time)} />
          </Row>
          {!!(names || plates) && <Text variant="cardTitle">{joined(names, plates)}</Text>}
          <Second text={joined(unitLabel, hostName, purpose)} />
          <Second text={joined(by, note)} />
        </View>
      )}
    </Card>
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
  share: number;
  main?: string;
  second?: string | null;
  tone?: Tone;
}

function Cell({ share, main, second, tone }: CellProps): ReactNode {
  return (
    <View style={[styles.words, { flex: share }]}>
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
  words: { flex: 1, justifyContent: "center", gap: 2 },
});
