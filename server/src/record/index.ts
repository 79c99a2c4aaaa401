import type { Subject } from "@/server/src/platform/subject";

export const recordSubject: Subject = { handlers: {} };
