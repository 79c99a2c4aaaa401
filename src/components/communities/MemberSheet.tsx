import { type ReactNode, useState } from "react";
import { ROLE_LABELS } from "@/domain/communities/roles";
import { placeSchema } from "@/domain/communities/schemas";
import { type MemberDetails, type Role, ROLES } from "@/domain/communities/types";
import { problemText } from "@/src/api/errors";
import { FormFooter } from "@/src/components/form/FormFooter";
import { PickOneField } from "@/src/components/form/PickOneField";
import { TextField } from "@/src/components/form/TextField";
import { Sheet } from "@/src/components/Sheet";
import {
  useApproveMembership,
  useChangeMembership,
  useRemoveMembership,
} from "@/src/hooks/communities";
import { useAppForm } from "@/src/hooks/form";
import { useMe } from "@/src/hooks/session";
import { EndingButton } from "./EndingButton";
import { MemberContacts } from "./MemberContacts";

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));

const ROLE_POWERS: Record<Role, string> = {
  resident: "Makes passes for their own visitors.",
  guard: "Also works the gate, and sees who is expected.",
  admin: "Also manages members and settings, and sees every pass.",
};

interface Props {
  member: MemberDetails;
  onClose: () => void;
}

/** Sets a role and a unit: to approve a pending member, or to change a current one. */
export function MemberSheet({ member, onClose }: Props): ReactNode {
  const { id: membershipId, fullName, role, unitLabel } = member;
  const pending = member.status === "pending";
  const isMe = useMe().id === member.userId;
  const approve = useApproveMembership();
  const change = useChangeMembership();
  const remove = useRemoveMembership();
  const write = pending ? approve : change;
  const [error, setError] = useState<string>();
  const { control, submit, watch } = useAppForm({
    schema: placeSchema,
    defaultValues: { role, unitLabel },
    askBeforeDiscard: false,
  });
  const save = submit((values) =>
    write
      .attempt({ membershipId, ...values })
      .then(onClose, (failure: unknown) => setError(problemText(failure))),
  );

  return (
    <Sheet
      visible
      title={fullName}
      onClose={onClose}
      footer={
        <FormFooter
          submitLabel={pending ? "Approve" : "Save"}
          loading={write.pending}
          error={error}
          onSubmit={save}
          onCancel={onClose}
        />
      }
    >
      <MemberContacts member={member} />
      <PickOneField
        control={control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_POWERS[watch("role") ?? role]}
      />
      <TextField
        control={control}
        name="unitLabel"
        label="Unit"
        optional
        kind="name"
        hint="Guards see it on this member's new passes."
        onSubmit={save}
      />
      {!pending && !isMe && (
        <EndingButton
          label="Remove member"
          title={`Remove ${fullName}?`}
          message="Their open passes and regulars are cancelled at once."
          confirmLabel="Remove"
          loading={remove.pending}
          attempt={() => remove.attempt({ membershipId }).then(onClose)}
        />
      )}
    </Sheet>
  );
}
