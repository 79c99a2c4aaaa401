import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { displayPhone } from "@/domain/common/phone";
import { DeleteMyData } from "@/src/components/accounts/DeleteMyData";
import { Avatar } from "@/src/components/Avatar";
import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { CardGrid } from "@/src/components/CardGrid";
import { Divider } from "@/src/components/Divider";
import { Hero } from "@/src/components/Hero";
import { IconDisc } from "@/src/components/IconDisc";
import { LinkRow } from "@/src/components/LinkRow";
import { Row } from "@/src/components/Row";
import { Screen } from "@/src/components/Screen";
import { SectionCard } from "@/src/components/SectionCard";
import { SettingRow } from "@/src/components/SettingRow";
import { Stack } from "@/src/components/Stack";
import { Text } from "@/src/components/Text";
import { useMe, useSession } from "@/src/hooks/session";

export function ProfileScreen({ navigation }: ScreenProps<"Profile">): ReactNode {
  const me = useMe();
  const { signOut } = useSession();
  const { unit, street, city } = me.address;
  const details = [
    { icon: "phone-outline", label: "Phone", value: displayPhone(me.phone) },
    { icon: "email-outline", label: "E-mail", value: me.contactEmail },
    {
      icon: "home-outline",
      label: "Address",
      value: [unit, street, city].filter(Boolean).join(", "),
    },
  ] as const;

  return (
    <Screen
      hero={
        <Hero
          title={me.fullName}
          line={me.signInEmail ?? displayPhone(me.signInPhone ?? "")}
          left={<Avatar name={me.fullName} size={64} />}
        />
      }
    >
      <CardGrid even maxColumns={2}>
        <SectionCard
          title="Contact details"
          right={
            <Button
              variant="tonal"
              size="small"
              icon="pencil-outline"
              label="Edit"
              aria-label="Edit profile"
              onPress={() => navigation.navigate("EditProfile")}
            />
          }
        >
          {details.map(({ icon, label, value }) => (
            <Row key={label} gap="md">
              <IconDisc icon={icon} size={38} />
              <Stack grow gap={0}>
                <Text variant="small" tone="soft">
                  {label}
                </Text>
                <Text variant={value ? "label" : "body"} tone={value ? "ink" : "faint"}>
                  {value || "Not given"}
                </Text>
              </Stack>
            </Row>
          ))}
        </SectionCard>
        <Card>
          <LinkRow
            icon="home-city-outline"
            label="Communities"
            hint="Yours, and how to join or create one"
            onPress={() => navigation.navigate("Communities")}
          />
          <LinkRow
            icon="cog-outline"
            label="Settings"
            hint="Theme, e-mail and security"
            onPress={() => navigation.navigate("Settings")}
          />
          <Divider />
          <SettingRow icon="logout" label="Sign out" onPress={signOut} />
          <DeleteMyData
            onHandOver={(communityId) => navigation.navigate("Members", { communityId })}
          />
        </Card>
      </CardGrid>
    </Screen>
  );
}
