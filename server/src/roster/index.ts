import type { Subject } from "@/server/src/platform/subject";

export const rosterSubject: Subject = { handlers: {} };
