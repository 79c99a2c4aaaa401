import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { CODE_LIMITS } from "@/domain/accounts/codes";
import { SECOND } from "@/domain/common/time";
import { Button } from "@/src/components/Button";
import { Text } from "@/src/components/Text";
import { useFeedback } from "@/src/context/feedback";
import { useNow } from "@/src/hooks/time";
import { TARGET } from "@/src/theme";

const WAIT_MS = CODE_LIMITS.spacing.windowMs;

export interface ResendProps {
  /** When the first code went. Just now, if left out. */
  sentAt?: number;
  onResend: () => Promise<unknown>;
}

/** A countdown that becomes a link once another code may be sent. */
export function ResendLink({ sentAt, onResend }: ResendProps): ReactNode {
  const feedback = useFeedback();
  const now = useNow(SECOND).getTime();
  // A device whose clock is behind the server's must not wait for longer.
  const [lastSentAt, setLastSentAt] = useState(Math.min(sentAt ?? now, now));
  const [sending, setSending] = useState(false);
  const seconds = Math.ceil(Math.min(lastSentAt + WAIT_MS - now, WAIT_MS) / SECOND);

  async function resend(): Promise<void> {
    setSending(true);
    try {
      await onResend();
      setLastSentAt(Date.now());
      feedback.succeeded("A new code is on its way");
    } catch (error) {
      feedback.failed(error);
    } finally {
      setSending(false);
    }
  }

  return (
    <View style={styles.place}>
      {seconds > 0 ? (
        <Text tone="soft" center style={styles.count}>
          {`Ask for a new code in ${seconds} s`}
        </Text>
      ) : (
        <Button variant="text" label="Send a new code" loading={sending} onPress={resend} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { minHeight: TARGET, alignItems: "center", justifyContent: "center" },
  count: { fontVariant: ["tabular-nums"] },
});
