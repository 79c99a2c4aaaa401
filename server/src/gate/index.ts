import type { gateRoutes } from "@/domain/gate/routes";
import type { Subject } from "@/server/src/platform/subject";
import { addBan, clearNamesake, liftBan, listBans } from "./bans";
import { countAtGate } from "./counts";
import { listInside } from "./inside";
import { checkInFromCard } from "./regular-card";
import { searchGate } from "./search";
import { checkOut, undoCheckIn } from "./stays";
import { verifyCode, verifyPass } from "./verify";

export const gateSubject: Subject<typeof gateRoutes> = {
  handlers: {
    verifyCode,
    verifyPass,
    checkIn: (tx, { passId, visitorId, via }) =>
      checkInFromCard(tx, { passId, visitorIds: [visitorId], via }),
    checkInTogether: checkInFromCard,
    checkOut: (tx, { passId, visitorId }) => checkOut(tx, { passId, visitorIds: [visitorId] }),
    checkOutTogether: checkOut,
    undoCheckIn,
    searchGate,
    listInside,
    countAtGate,
    listBans,
    addBan,
    liftBan,
    clearNamesake,
  },
};
