import type { Subject } from "@/server/src/platform/subject";

export const passSubject: Subject = { handlers: {} };
