import { describe, expect, it } from "vitest";
import { DAY, MINUTE } from "@/domain/common/time";
import { type Estate, makeEstate, type Person, signUp } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";

const server = await serverForFile();

const post = ({ admin, communityId }: Estate, title: string, body = "From ten until noon.") =>
  admin.api.postUpdate({ communityId, title, body });

const updatesOf = async ({ api }: Person) =>
  (await api.listNotifications()).items.filter(({ type }) => type === "community_update");

describe("the inbox", () => {
  it("pages newest first, with nothing missed or repeated among equal times", async () => {
    const estate = await makeEstate(server);
    const { api } = estate.resident;
    const titles = Array.from({ length: 60 }, (_, index) => `Update ${index}`);
    for (const [index, title] of titles.entries()) {
      if (index % 25 === 0) server.clock.advance(MINUTE);
      await post(estate, title);
    }
    const first = await api.listNotifications();
    const second = await api.listNotifications({ cursor: first.nextCursor! });
    const all = [...first.items, ...second.items];
    expect(all.slice(0, -1).map(({ title }) => title)).toEqual(titles.reverse());
    expect(all.at(-1)?.type).toBe("membership_approved");
    expect(second.nextCursor).toBeNull();
    expect(first.unreadCount).toBe(61);
  });

  it("marks the named ones as read, once, and only the caller's own", async () => {
    const estate = await makeEstate(server);
    await post(estate, "Water");
    const [mine] = await updatesOf(estate.resident);
    const [theirs] = await updatesOf(estate.guard);
    const readAt = server.clock.in(0);

    const ids = [mine!.id, theirs!.id];
    expect(await estate.resident.api.markRead({ ids: [] })).toEqual({ unreadCount: 2 });
    expect(await estate.resident.api.markRead({ ids })).toEqual({ unreadCount: 1 });
    server.clock.advance(MINUTE);
    expect(await estate.resident.api.markAllRead()).toEqual({ unreadCount: 0 });
    expect(await updatesOf(estate.resident)).toMatchObject([{ readAt }]);
    expect(await updatesOf(estate.guard)).toMatchObject([{ readAt: null }]);
  });

  it("fills a person's name in on reading, so that their deletion reaches it", async () => {
    const { admin, guard } = await makeEstate(server);
    const latest = async () => JSON.stringify((await admin.api.listNotifications()).items[0]);
    expect(await latest()).toContain("Gideon Bello");
    await server.query("update users set sealed_name = null where id = $1", [guard.id]);
    expect(await latest()).toContain("Deleted user");
  });

  it("keeps a year's worth", async () => {
    const estate = await makeEstate(server);
    await post(estate, "Old");
    server.clock.advance(2 * DAY);
    await post(estate, "Recent");
    server.clock.advance(364 * DAY);
    await server.runJob("sweep_inbox");
    expect(await updatesOf(estate.resident)).toMatchObject([{ title: "Recent" }]);
  });
});

describe("a community update", () => {
  it("reaches approved members and nobody else, and is recorded", async () => {
    const estate = await makeEstate(server);
    const { admin, resident, guard, communityId } = estate;
    const pending = await signUp(server, "Pita Waiting");
    await pending.api.joinCommunity({ inviteCode: estate.community.inviteCode });
    await admin.api.removeMembership({ membershipId: guard.membershipId });

    const wording = { title: "Water", body: "Off at ten.\n\nBack by noon." };
    const update = await post(estate, wording.title, wording.body);
    expect(update).toMatchObject({ ...wording, communityId, authorId: admin.id });
    expect(await updatesOf(resident)).toMatchObject([
      { ...wording, communityId, refId: update.id },
    ]);
    expect(await updatesOf(admin)).toHaveLength(1);
    expect([...(await updatesOf(pending)), ...(await updatesOf(guard))]).toEqual([]);
    expect(
      await server.query("select action, actor_id from audit_events where subject_id = $1", [
        update.id,
      ]),
    ).toEqual([{ action: "update_posted", actor_id: admin.id }]);
  });

  it("is for admins to post", async () => {
    const { resident, guard, communityId } = await makeEstate(server);
    for (const { api } of [resident, guard]) {
      const posting = api.postUpdate({ communityId, title: "Hello", body: "Hello" });
      await expect(posting).rejects.toMatchObject({ status: 403 });
    }
  });

  it("takes a title of 1 to 100 characters and a body of 1 to 2,000", async () => {
    const estate = await makeEstate(server);
    await post(estate, "a", "b");
    await post(estate, "a".repeat(100), "b".repeat(2000));
    const both = { status: 422, fields: { title: expect.any(String), body: expect.any(String) } };
    await expect(post(estate, " ", "\n")).rejects.toMatchObject(both);
    await expect(post(estate, "a".repeat(101), "b".repeat(2001))).rejects.toMatchObject(both);
  });

  it("reaches 5,000 members with its text stored once", async () => {
    const estate = await makeEstate(server);
    await server.query(
      `with people as (
         insert into users (id, auth_uid, created_at)
         select gen_random_uuid(), gen_random_uuid(), $2 from generate_series(1, 4997) returning id)
       insert into memberships (id, user_id, community_id, role, status, sealed_unit, created_at)
       select gen_random_uuid(), id, $1, 'resident', 'approved', $3, $2 from people`,
      [estate.communityId, server.clock.now(), server.platform.vault.seal("")],
    );
    const { id } = await post(estate, "Water");
    expect(
      await server.query(
        `select count(distinct user_id)::int as reached, count(sealed)::int as copies
         from notifications where ref_id = $1`,
        [id],
      ),
    ).toEqual([{ reached: 5000, copies: 0 }]);
  });
});

describe("a device token", () => {
  const countFor = async ({ id }: Person) =>
    (await server.query("select from device_tokens where user_id = $1", [id])).length;

  it("replaces the sign-in's earlier one, and ends with the sign-in", async () => {
    const person = await signUp(server, "Rosa Mendes");
    await person.api.registerDevice({ platform: "ios", token: "first" });
    const device = await person.api.registerDevice({ platform: "ios", token: "second" });
    expect(device).toMatchObject({ userId: person.id, platform: "ios", token: "second" });
    expect(await countFor(person)).toBe(1);
    await person.api.signOut();
    expect(await countFor(person)).toBe(0);
  });

  it("moves to whoever signs in next on a shared phone", async () => {
    const guards = [await signUp(server, "Gideon Bello"), await signUp(server, "Nia Night")];
    for (const { api } of guards) await api.registerDevice({ platform: "android", token: "gate" });
    expect(await Promise.all(guards.map(countFor))).toEqual([0, 1]);
  });
});
