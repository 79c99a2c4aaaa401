import type { Subject } from "@/server/src/platform/subject";

export const walkInSubject: Subject = { handlers: {} };
