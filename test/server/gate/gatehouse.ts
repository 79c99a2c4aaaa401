import type { Pass } from "@/domain/passes/types";
import { makeEstate, type Person } from "@/test/support/estate";
import type { TestServer } from "@/test/support/server";

/** The ids by which a route names one of a pass's visitors. */
export const visitorOf = (pass: Pass, index = 0) => ({
  passId: pass.id,
  visitorId: pass.visitors[index]!.id,
});

export const everyoneOn = (pass: Pass) => ({
  passId: pass.id,
  visitorIds: pass.visitors.map(({ id }) => id),
});

export const named = (...names: string[]) => ({ visitors: names.map((name) => ({ name })) });

/** An estate, with ways to work its gate and to see what that left behind. */
export async function makeGatehouse(server: TestServer, settings: object = {}) {
  const estate = await makeEstate(server, settings);
  const { communityId, guard } = estate;
  return {
    ...estate,
    verify: (code: string | undefined, who: Person = guard) =>
      who.api.verifyCode({ communityId, code }),
    events: (...actions: string[]) =>
      server.query(
        `select action, actor_id as "actorId", pass_id as "passId", subject_id as "subjectId",
           detail::json
         from audit_events where community_id = $1 and action = any($2) order by seq`,
        [communityId, actions],
      ),
    inbox: async (who: Person, type: string) =>
      (await who.api.listNotifications()).items.filter((item) => item.type === type),
  };
}
