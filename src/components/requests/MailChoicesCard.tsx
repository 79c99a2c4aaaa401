import type { ReactNode } from "react";
import { MAIL_KINDS, MAIL_OPTIONS, MINUTES_BETWEEN_MAILS } from "@/domain/requests/mail";
import { problemText } from "@/src/api/errors";
import { Notice } from "@/src/components/Notice";
import { SectionCard } from "@/src/components/SectionCard";
import { Spinner } from "@/src/components/Spinner";
import { SwitchRow } from "@/src/components/SwitchRow";
import { useMemberships } from "@/src/hooks/memberships";
import { useChooseMail, useMailChoices } from "@/src/hooks/requests";
import { useMe } from "@/src/hooks/session";

export function MailChoicesCard(): ReactNode {
  const { signInEmail, signInEmailConfirmed } = useMe();
  const isAdmin = useMemberships().approved.some(({ role }) => role === "admin");
  const { data, error, refetch } = useMailChoices();
  const choose = useChooseMail();
  const kinds = (choose.pendingInput ?? data)?.kinds;

  function switches(): ReactNode {
    if (kinds) {
      return MAIL_KINDS.filter((kind) => isAdmin || !MAIL_OPTIONS[kind].forAdmins).map((kind) => (
        <SwitchRow
          key={kind}
          label={MAIL_OPTIONS[kind].label}
          hint={MAIL_OPTIONS[kind].hint}
          value={kinds.includes(kind)}
          onChange={(on) =>
            choose.send({ kinds: on ? [...kinds, kind] : kinds.filter((other) => other !== kind) })
          }
        />
      ));
    }
    if (!error) return <Spinner label="Loading" />;
    const retry = { label: "Try again", onPress: () => refetch() };
    return <Notice tone="warn" message={problemText(error)} action={retry} />;
  }

  return (
    <SectionCard
      title="Also by e-mail"
      subtitle={`Walk-ins are always mailed at once. The rest is gathered, into one mail every ${MINUTES_BETWEEN_MAILS} minutes at most.`}
    >
      {!signInEmailConfirmed && (
        <Notice
          tone="warn"
          message={`Nothing is mailed until you ${signInEmail ? "confirm your" : "add a"} sign-in e-mail.`}
        />
      )}
      {switches()}
    </SectionCard>
  );
}
