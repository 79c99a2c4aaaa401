import type { NotificationType } from "@/domain/inbox/types";
import type { Estate, Person } from "@/test/support/estate";

/** The estate's guard asks its resident about a courier. */
export const askAbout = (estate: Estate, changes: object = {}, sender: Person = estate.guard) =>
  sender.api.createWalkIn({
    communityId: estate.communityId,
    hostUserId: estate.resident.id,
    visitorName: "Tunde Bakare",
    purpose: "Parcel delivery",
    ...changes,
  });

export async function toldOf(person: Person, type: NotificationType) {
  return (await person.api.listNotifications()).items.filter((item) => item.type === type);
}
