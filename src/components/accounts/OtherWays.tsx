import type { ReactNode } from "react";
import { type Action, Button } from "@/src/components/Button";
import { Row } from "@/src/components/Row";
import { Text } from "@/src/components/Text";
import { useSignInOptions } from "@/src/hooks/accounts";
import { radius } from "@/src/theme";

/** The line beneath a sign-in card, such as "New here? Sign up". */
export function OtherWay({ question, ...action }: Action & { question: string }): ReactNode {
  return (
    <Row wrap gap={0} style={{ justifyContent: "center" }}>
      <Text tone="soft">{question}</Text>
      <Button variant="text" size="small" {...action} />
    </Row>
  );
}

/** Shows only where the server can send text messages. */
export function PhoneOffer({ onPress }: Pick<Action, "onPress">): ReactNode {
  if (!useSignInOptions().data?.phoneSignIn) return null;
  return (
    <Button
      variant="outlined"
      icon="cellphone"
      label="Use a phone number"
      style={{ borderRadius: radius.panel }}
      onPress={onPress}
    />
  );
}
