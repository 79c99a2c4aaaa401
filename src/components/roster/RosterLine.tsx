import type { ReactNode } from "react";
import { View } from "react-native";
import { displayPhone } from "@/domain/common/phone";
import { ROLE_LABELS } from "@/domain/communities/roles";
import { placeLine } from "@/domain/communities/view";
import type { Invitee } from "@/domain/roster/types";
import { Card } from "@/src/components/Card";
import { MemberRow } from "@/src/components/MemberRow";
import { Row } from "@/src/components/Row";
import { Text } from "@/src/components/Text";
import { makeStyles, useColumns } from "@/src/theme";

const COLUMNS: { title: string; flex: number; text: (person: Invitee) => string | null }[] = [
  { title: "Unit", flex: 2, text: ({ unitLabel }) => unitLabel },
  { title: "Name", flex: 4, text: ({ fullName }) => fullName },
  { title: "E-mail", flex: 6, text: ({ email }) => email },
  { title: "Phone", flex: 4, text: ({ phone }) => phone && displayPhone(phone) },
  { title: "Role", flex: 2, text: ({ role }) => ROLE_LABELS[role] },
];

const useTable = (): boolean => useColumns() === 3;

interface Props {
  person: Invitee;
  /** Its place in a file, such as "Row 7". */
  place?: string;
  badge: ReactNode;
  /** False keeps the column's room, on a line that has no buttons. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** One person of a roster: a table's row on a desk, and a small card on a phone. */
export function RosterLine({ person, place, badge, actions, children }: Props): ReactNode {
  const styles = useStyles();
  const table = useTable();
  const standing = place ? `${place} · ${placeLine(person)}` : placeLine(person);
  const contacts = [person.email, person.phone && displayPhone(person.phone)].filter(Boolean);
  return (
    <Card aria-label={place ?? person.fullName} style={table ? styles.line : styles.card}>
      {table ? (
        <Row gap="md">
          {!!place && (
            <Text variant="small" tone="soft" style={styles.place}>
              {place}
            </Text>
          )}
          {COLUMNS.map(({ title, flex, text }, index) => (
            <Text key={title} variant={index < 2 ? "label" : "body"} style={{ flex }}>
              {text(person) || "–"}
            </Text>
          ))}
          <Row style={styles.badge}>{badge}</Row>
          {actions !== undefined && <Row style={[styles.actions, styles.end]}>{actions}</Row>}
        </Row>
      ) : (
        <MemberRow
          name={person.fullName || "–"}
          line={[standing, ...contacts].join("\n")}
          badges={!actions && badge}
        />
      )}
      {children}
      {!table && !!actions && (
        <Row wrap>
          <Row>{badge}</Row>
          <Row wrap style={[styles.beside, styles.end]}>
            {actions}
          </Row>
        </Row>
      )}
    </Card>
  );
}

/** The titles over the lines, where they form a table. */
export function RosterTitles({ of }: { of: "preview" | "invitations" }): ReactNode {
  const styles = useStyles();
  if (!useTable()) return null;
  return (
    <Row gap="md" aria-hidden style={styles.titles}>
      {of === "preview" && <View style={styles.place} />}
      {COLUMNS.map(({ title, flex }) => (
        <Text key={title} variant="caption" tone="soft" style={{ flex }}>
          {title}
        </Text>
      ))}
      <Text variant="caption" tone="soft" style={styles.badge}>
        Invitation
      </Text>
      {of === "invitations" && <View style={styles.actions} />}
    </Row>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  card: { gap: space.sm, paddingVertical: space.md },
  // Lines of a table stand closer together than the list sets cards.
  line: {
    gap: space.xs,
    marginVertical: -space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  titles: { paddingHorizontal: space.lg + 1, marginBottom: -space.xs },
  beside: { flexGrow: 1, maxWidth: "100%" },
  place: { width: 76 },
  badge: { width: 132 },
  actions: { width: 196 },
  end: { justifyContent: "flex-end" },
}));
