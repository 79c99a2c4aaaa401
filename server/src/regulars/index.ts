import type { Subject } from "@/server/src/platform/subject";

export const regularSubject: Subject = { handlers: {} };
