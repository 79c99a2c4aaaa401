import type { Subject } from "@/server/src/platform/subject";

export const inboxSubject: Subject = { handlers: {} };
