import { type ReactNode, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { missingDigits } from "@/domain/accounts/codes";
import { isRefusal, problemText } from "@/src/api/errors";
import { CodeCells } from "@/src/components/CodeCells";
import { haptics } from "@/src/components/haptics";
import { Stack } from "@/src/components/Stack";
import { Credentials } from "./Credentials";
import { Recipient, type RecipientProps } from "./Recipient";
import { ResendLink, type ResendProps } from "./ResendLink";

const DIGITS = 6;

interface Props extends RecipientProps, ResendProps {
  submitLabel: string;
  onCode: (code: string) => Promise<unknown>;
}

/** Takes a one-time code, and sends it as soon as it is whole. */
export function CodeEntry({ recipient, onEdit, submitLabel, onCode, ...resend }: Props): ReactNode {
  const input = useRef<TextInput>(null);
  const [code, setCode] = useState("");
  const [sending, setSending] = useState(false);
  const [failure, setFailure] = useState<{ error?: string; problem?: string }>({});

  async function submit(typed = code): Promise<void> {
    if (sending) return;
    if (typed.length < DIGITS) return setFailure({ error: missingDigits(DIGITS) });
    setFailure({});
    setSending(true);
    try {
      await onCode(typed);
    } catch (error) {
      haptics.error();
      const wrong = isRefusal(error, 422);
      setFailure({ [wrong ? "error" : "problem"]: problemText(error) });
      if (wrong) setCode("");
      input.current?.focus();
    } finally {
      setSending(false);
    }
  }

  function change(typed: string): void {
    setCode(typed);
    setFailure({});
  }

  return (
    <Stack gap="sm">
      <Recipient recipient={recipient} onEdit={onEdit} />
      <Credentials
        form={{ submit: () => submit(), sending, problem: failure.problem }}
        submitLabel={submitLabel}
      >
        <CodeCells
          ref={input}
          autoFocus
          label="Code"
          length={DIGITS}
          value={code}
          error={failure.error}
          onChange={change}
          onComplete={submit}
          onSubmit={() => submit()}
        />
      </Credentials>
      <ResendLink {...resend} />
    </Stack>
  );
}
