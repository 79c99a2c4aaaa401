import { accountSubject } from "./accounts";
import { communitySubject } from "./communities";
import { gateSubject } from "./gate";
import { inboxSubject } from "./inbox";
import { partySubject } from "./parties";
import { passSubject } from "./passes";
import type { Job } from "./platform/jobs";
import { deliverMessage } from "./platform/outbox";
import type { OperatorCommand, Subject } from "./platform/subject";
import { sweepPlatform } from "./platform/sweep";
import { recordSubject } from "./record";
import { regularSubject } from "./regulars";
import { requestSubject } from "./requests";
import { rosterSubject } from "./roster";
import { walkInSubject } from "./walk-ins";

export const subjects: Subject[] = [
  accountSubject,
  communitySubject,
  rosterSubject,
  passSubject,
  partySubject,
  regularSubject,
  gateSubject,
  walkInSubject,
  requestSubject,
  inboxSubject,
  recordSubject,
];

export const jobs: Job[] = [
  deliverMessage,
  sweepPlatform,
  ...subjects.flatMap((subject) => subject.jobs ?? []),
];

export const commands: OperatorCommand[] = subjects.flatMap((subject) => subject.commands ?? []);
