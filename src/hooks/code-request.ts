import { useState } from "react";
import { CODE_LIMITS } from "@/domain/accounts/codes";
import type { Input, Result } from "@/domain/api/routes";
import { useWrite } from "./write";

type CodeRoute = "requestPhoneCode" | "requestPasswordReset" | "offerEmail" | "offerPhone";

interface CodeRequest<Name extends CodeRoute> {
  request: (input: Input<Name>) => Promise<void>;
  /** What the last code was asked for with, from which the form starts again after an edit. */
  last: Input<Name> | undefined;
  /** Set while the user should be entering a code. */
  awaited?: {
    answer: Result<Name>;
    entry: { recipient: string; sentAt: number; onEdit: () => void; onResend: () => Promise<void> };
  };
}

function recipientOf(input: Input<CodeRoute>): string {
  return "email" in input ? input.email : input.phone;
}

/** The two steps of anything that sends a code: naming the recipient, then entering what came. */
export function useCodeRequest<Name extends CodeRoute>(name: Name): CodeRequest<Name> {
  const { attempt } = useWrite(name, { quiet: true });
  const [sent, setSent] = useState<{ input: Input<Name>; answer: Result<Name>; at: number }>();
  const [editing, setEditing] = useState(true);

  async function send(input: Input<Name>): Promise<void> {
    setSent({ input, answer: await attempt(input), at: Date.now() });
  }

  async function request(input: Input<Name>): Promise<void> {
    // Someone who went back and changed nothing still has a code, and would be refused another.
    const justSent = sent && Date.now() - sent.at < CODE_LIMITS.spacing.windowMs;
    if (!justSent || JSON.stringify(input) !== JSON.stringify(sent.input)) await send(input);
    setEditing(false);
  }

  if (!sent || editing) return { request, last: sent?.input };
  const entry = {
    recipient: recipientOf(sent.input),
    sentAt: sent.at,
    onEdit: () => setEditing(true),
    onResend: () => send(sent.input),
  };
  return { request, last: sent.input, awaited: { answer: sent.answer, entry } };
}
