import type { Subject } from "@/server/src/platform/subject";

export const accountSubject: Subject = { handlers: {} };
