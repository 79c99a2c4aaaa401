import type { MailKind } from "@/domain/requests/mail";

declare module "@/server/src/platform/tables" {
  interface Tables {
    mail_choices: {
      user_id: string;
      kinds: MailKind[];
      gathered_until: Date;
      mailed_at: Date | null;
    };
  }
}
