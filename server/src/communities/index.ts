import type { Subject } from "@/server/src/platform/subject";

export const communitySubject: Subject = { handlers: {} };
