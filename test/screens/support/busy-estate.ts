import { HOUR } from "@/domain/common/time";
import type { Role } from "@/domain/communities/types";
import { signUp } from "@/test/support/estate";
import { makeCleaner } from "@/test/support/regulars";
import { fakeEstate } from "./on-fake";

export type Who = Role | "applicant";

/** An estate with something in every list, and the value of each parameter that a link can take. */
export async function busyEstate() {
  const estate = await fakeEstate();
  const { admin, guard, resident, communityId, makePass, fake, clock } = estate;
  const ana = { name: "Ana Cruz", phone: "+2348021234567", vehiclePlate: "KJA 482 XY" };
  const party = await makePass({ visitors: [ana, { name: "Bola Tinu" }, { name: "Vik Strand" }] });
  await guard.api.checkIn({ passId: party.id, visitorId: party.visitors[0]!.id });
  await admin.api.addBan({ communityId, name: "Vik Strand", reason: "Theft" });
  await guard.api.verifyCode({ communityId, code: party.code });
  const upcoming = await makePass({ startAt: clock.in(HOUR), visitors: [ana] });
  await resident.api.cancelPass({ passId: (await makePass()).id });
  const regular = await makeCleaner(estate);

  await admin.api.updateCommunity({ communityId, requiresPassApproval: true });
  // The admin has no unit, and an empty text is what most often strays out of a Text.
  for (const host of [resident, admin]) {
    await makePass({}, host);
    await guard.api.createWalkIn({
      communityId,
      hostUserId: host.id,
      visitorName: "Tunde Bakare",
      purpose: "Parcel",
    });
  }
  await makeCleaner(estate, { visitor: { name: "Musa Danjuma" } });
  const applicant = await signUp(fake, "Priya Raghavan");
  await applicant.api.joinCommunity({ inviteCode: estate.community.inviteCode });
  const bytes = Buffer.from("Unit,Name,E-mail\nA-1,Priya Raghavan,priya@example.com");
  await admin.api.importRoster({ communityId, file: { type: "text/csv", bytes } });
  await admin.api.postUpdate({ communityId, title: "Water off", body: "From ten until noon." });

  const parameters: Record<string, string | undefined> = {
    communityId,
    passId: upcoming.id,
    passIds: [party.id, upcoming.id].join(),
    usedPassId: party.id,
    regularId: regular.id,
    secret: fake.mails.at(-1)?.text.split("#")[1],
  };
  const people = { admin, guard, resident, applicant };
  const openAs = (who: Who, path: string) =>
    estate.open(
      people[who],
      path.replace(/:(\w+)/g, (_, name: string) => {
        if (!parameters[name]) throw new Error(`busyEstate has no value for :${name}`);
        return parameters[name];
      }),
    );
  return { openAs };
}
