import type { ReactNode } from "react";
import { View } from "react-native";
import { Notice } from "@/src/components/Notice";
import { PillButton } from "@/src/components/PillButton";
import type { Submitting } from "@/src/hooks/accounts";
import { space } from "@/src/theme";

interface Props {
  form: Submitting;
  submitLabel: string;
  children: ReactNode;
}

/** Fields and their one button. In a browser it is a real form, which password managers need. */
export function Credentials({ form, submitLabel, children }: Props): ReactNode {
  return (
    <View role="form" style={{ gap: space.lg }}>
      {children}
      {!!form.problem && <Notice tone="danger" message={form.problem} />}
      <PillButton label={submitLabel} loading={form.sending} onPress={form.submit} />
    </View>
  );
}
