import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { displayPhone } from "@/domain/common/phone";
import { ConfirmEmailBanner } from "@/src/components/accounts/ConfirmEmailBanner";
import { DeleteMyData } from "@/src/components/accounts/DeleteMyData";
import { CardGrid } from "@/src/components/CardGrid";
import { LinkRow } from "@/src/components/LinkRow";
import type { Option } from "@/src/components/OptionRow";
import { PickOne } from "@/src/components/PickOne";
import { MailChoicesCard } from "@/src/components/requests/MailChoicesCard";
import { Screen } from "@/src/components/Screen";
import { SectionCard } from "@/src/components/SectionCard";
import { Stack } from "@/src/components/Stack";
import { useDataDownload, useSignInOptions } from "@/src/hooks/accounts";
import { useMe } from "@/src/hooks/session";
import { useThemeChoice } from "@/src/hooks/theme-choice";
import type { ThemeChoice } from "@/src/theme";

const THEMES: Option<ThemeChoice>[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const { signInEmail, signInPhone } = useMe();
  const [theme, chooseTheme] = useThemeChoice();
  const offersPhone = useSignInOptions().data?.phoneSignIn;
  const download = useDataDownload();
  return (
    <Screen>
      <ConfirmEmailBanner />
      <CardGrid maxColumns={2}>
        <Stack gap="cards">
          <SectionCard title="Theme">
            <PickOne label="Theme" options={THEMES} value={theme} onChange={chooseTheme} />
          </SectionCard>
          <MailChoicesCard />
        </Stack>
        <Stack gap="cards">
          <SectionCard title="Sign-in and security">
            <LinkRow
              icon="email-outline"
              label="Sign-in e-mail"
              hint={signInEmail ?? "Add an address and a password"}
              onPress={() => navigation.navigate("SignInEmail")}
            />
            {(offersPhone || signInPhone !== null) && (
              <LinkRow
                icon="cellphone"
                label="Sign-in phone"
                hint={signInPhone ? displayPhone(signInPhone) : "Add a number to get codes by text"}
                onPress={() => navigation.navigate("SignInPhone")}
              />
            )}
            {signInEmail !== null && (
              <LinkRow
                icon="lock-outline"
                label="Change password"
                onPress={() => navigation.navigate("ChangePassword")}
              />
            )}
            <LinkRow
              icon="devices"
              label="Signed-in devices"
              onPress={() => navigation.navigate("Devices")}
            />
          </SectionCard>
          <SectionCard title="Your data">
            <LinkRow
              icon="download-outline"
              label="Download my data"
              hint="Profile, passes and inbox, as JSON"
              loading={download.pending}
              onPress={() => download.send({})}
            />
            <DeleteMyData
              onHandOver={(communityId) => navigation.navigate("Members", { communityId })}
            />
          </SectionCard>
        </Stack>
      </CardGrid>
    </Screen>
  );
}
