import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Notice } from "@/src/components/Notice";
import { useMe } from "@/src/hooks/session";

/** Prompts until the sign-in address is confirmed or corrected, and is nothing after that. */
export function ConfirmEmailBanner(): ReactNode {
  const navigation = useNavigation();
  const { signInEmail, signInEmailConfirmed } = useMe();
  if (!signInEmail || signInEmailConfirmed) return null;
  return (
    <Notice
      icon="email-alert-outline"
      message={`Confirm ${signInEmail} to get mail from the gate.`}
      action={{ label: "Enter the code", onPress: () => navigation.navigate("ConfirmEmail") }}
    />
  );
}
