import type { Subject } from "@/server/src/platform/subject";

export const requestSubject: Subject = { handlers: {} };
