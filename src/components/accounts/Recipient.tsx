import type { ReactNode } from "react";
import { displayPhone } from "@/domain/common/phone";
import { IconButton } from "@/src/components/IconButton";
import { Row } from "@/src/components/Row";
import { Text } from "@/src/components/Text";

export interface RecipientProps {
  /** An e-mail address or an E.164 number. */
  recipient: string;
  onEdit: () => void;
}

/** Where a code goes, with a pencil for putting it right. */
export function Recipient({ recipient, onEdit }: RecipientProps): ReactNode {
  const isEmail = recipient.includes("@");
  return (
    <Row gap="xs">
      <Text variant="cardTitle" maxFontSizeMultiplier={1.5} style={{ flexShrink: 1 }}>
        {isEmail ? recipient : displayPhone(recipient)}
      </Text>
      <IconButton
        icon="pencil-outline"
        label={isEmail ? "Change the address" : "Change the number"}
        onPress={onEdit}
      />
    </Row>
  );
}
