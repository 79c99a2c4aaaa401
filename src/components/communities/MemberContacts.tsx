import * as Linking from "expo-linking";
import type { ReactNode } from "react";
import { displayPhone } from "@/domain/common/phone";
import type { MemberDetails } from "@/domain/communities/types";
import { IconDisc } from "@/src/components/IconDisc";
import { LinkRow } from "@/src/components/LinkRow";
import { Row } from "@/src/components/Row";
import { Stack } from "@/src/components/Stack";
import { Text } from "@/src/components/Text";
import { useFeedback } from "@/src/context/feedback";
import { space, useSqueezed } from "@/src/theme";

export function MemberContacts({ member }: { member: MemberDetails }): ReactNode {
  const { phone, contactEmail, address } = member;
  const squeezed = useSqueezed();
  const { failed } = useFeedback();
  const open = (link: string) => () => Linking.openURL(link).catch(failed);
  const postal = [address.unit, address.street, address.city].filter(Boolean).join(", ");
  if (!phone && !contactEmail && !postal) return null;
  return (
    <Stack gap="xs">
      {!!phone && (
        <LinkRow
          icon="phone-outline"
          label={displayPhone(phone)}
          hint="Call"
          onPress={open(`tel:${phone}`)}
        />
      )}
      {!!contactEmail && (
        <LinkRow
          icon="email-outline"
          label={contactEmail}
          hint="Write"
          onPress={open(`mailto:${contactEmail.split("@").map(encodeURIComponent).join("@")}`)}
        />
      )}
      {!!postal && (
        <Row gap="md" style={{ paddingVertical: space.xs }}>
          {!squeezed && <IconDisc icon="map-marker-outline" size={38} />}
          <Stack grow gap={0}>
            <Text variant="button">{postal}</Text>
            <Text variant="small" tone="soft">
              Profile address
            </Text>
          </Stack>
        </Row>
      )}
    </Stack>
  );
}
