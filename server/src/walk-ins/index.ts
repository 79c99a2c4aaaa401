import type { walkInRoutes } from "@/domain/walk-ins/routes";
import type { Subject } from "@/server/src/platform/subject";
import { mountAnswerPage } from "./answer-page";
import { listMyWalkIns, listWalkIns } from "./lists";
import { answerWalkIn, askAnotherHost, closeWalkIn, createWalkIn } from "./service";

export const walkInSubject: Subject<typeof walkInRoutes> = {
  handlers: {
    createWalkIn,
    listWalkIns,
    listMyWalkIns,
    confirmWalkIn: (tx, { passId }) => answerWalkIn(tx, passId, "confirm"),
    declineWalkIn: (tx, { passId }) => answerWalkIn(tx, passId, "decline"),
    closeWalkIn,
    askAnotherHost,
  },
  mount: mountAnswerPage,
};
