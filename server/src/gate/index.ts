import type { Subject } from "@/server/src/platform/subject";

export const gateSubject: Subject = { handlers: {} };
