import { once } from "node:events";
import { afterAll, expect, test } from "vitest";
import { WebSocket } from "ws";
import { DAY, HOUR, later, toInstant } from "@/domain/common/time";
import { PASSWORD } from "@/test/support/estate";
import { installRelease } from "@/test/support/operations/release";

/* Gate hardware is written against these paths and names, so nothing here reads the route table. */

const release = await installRelease();
afterAll(() => release.remove());
const { url } = await release.start({ DATABASE_POOL_SIZE: "" });

const callerWith = (token?: string) => async (line: string, body?: object | string) => {
  const [method, path] = line.split(" ");
  const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
  const isFile = typeof body === "string";
  if (body) headers.set("content-type", isFile ? "text/csv" : "application/json; charset=utf-8");
  const reply = await fetch(url + path, {
    method,
    headers,
    body: isFile ? body : JSON.stringify(body),
  });
  const text = await reply.text();
  if (!reply.ok) throw new Error(`${reply.status} ${line} ${text}`);
  return path.endsWith(".csv") ? text : JSON.parse(text);
};
const anyone = callerWith();

async function person(fullName: string) {
  const credentials = { email: `${fullName.replace(" ", ".")}@Example.com`, password: PASSWORD };
  await anyone("POST /auth/signup", credentials);
  const { refreshToken, user } = await anyone("POST /auth/signin", credentials);
  const { accessToken } = await anyone("POST /auth/refresh", { refreshToken });
  const call = callerWith(accessToken);
  await call("PATCH /me", { fullName, address: { unit: "1", street: "Marina", city: "Lagos" } });
  return Object.assign(call, { id: user.id, accessToken });
}

test("a release with only the required settings serves a day by plain HTTP", async () => {
  await anyone("GET /health");
  const [admin, host, guard] = await Promise.all(
    ["Amara Okafor", "Rosa Mendes", "Gideon Bello"].map(person),
  );
  const place = { name: "Jacaranda Court", address: "14 Marina Road", timeZone: "Africa/Lagos" };
  const { id: communityId, inviteCode } = await admin("POST /communities", place);
  const here = `/communities/${communityId}`;
  const home = await host("POST /communities/join", { inviteCode, unitLabel: "007" });
  await admin(`POST /memberships/${home.id}/approve`);
  const post = await guard("POST /communities/join", { inviteCode });
  await admin(`POST /memberships/${post.id}/reject`);
  await guard("POST /communities/join", { inviteCode });
  await admin(`POST /memberships/${post.id}/approve`, { role: "guard" });
  await admin(`PATCH ${here}`, { requiresPassApproval: true, allowsReentry: false });
  expect(await host("GET /me/memberships")).toMatchObject({
    items: [{ role: "resident", unitLabel: "007", status: "approved" }],
    nextCursor: null,
  });

  const visit = { communityId, visitType: "guest", purpose: "Lunch" };
  const visitor = { name: "Ana Cruz" };
  const window = { startAt: toInstant(new Date()), endAt: toInstant(later(new Date(), HOUR)) };
  const makePass = () => host("POST /passes", { ...visit, ...window, visitors: [visitor] });
  const { id, code, link } = await makePass();
  const { version } = await host(`PATCH /passes/${id}`, { purpose: "Dinner" });
  await admin(`POST /passes/${id}/approve`, { version });
  await admin(`POST /passes/${(await makePass()).id}/reject`, { reason: "No parking" });
  await host(`POST /passes/${(await makePass()).id}/cancel`);
  expect((await host(`GET /passes?communityId=${communityId}&when=past`)).items).toHaveLength(2);
  expect((await fetch(url + new URL(link).pathname)).status).toBe(200);

  const socket = new WebSocket(`${url.replace("http", "ws")}/live`);
  const heard: unknown[] = [];
  socket.on("message", (message: Buffer) => heard.push(JSON.parse(message.toString())));
  await once(socket, "open");
  socket.send(JSON.stringify({ accessToken: host.accessToken }));
  await expect.poll(() => heard[0]).toEqual({ type: "ready" });

  const verify = (code: string) => guard(`POST ${here}/gate/verify`, { code });
  const { verdict, pass } = await verify(code);
  expect([verdict, pass.visitors[0].canEnter]).toEqual(["valid", true]);
  expect(await verify("https://shop.example.com")).toEqual({ verdict: "unknown_code" });
  expect((await guard(`POST ${here}/gate/search`, { query: "cruz" })).items).toMatchObject([
    { id },
  ]);
  const move = `POST /passes/${id}/visitors/${pass.visitors[0].id}`;
  await guard(`${move}/check-in`);
  const notification = expect.objectContaining({ type: "check_in", refId: id });
  await expect.poll(() => heard).toContainEqual({ type: "notification", notification });
  socket.close();
  expect((await host("GET /notifications")).items[0]).toEqual(notification);
  expect((await guard(`GET ${here}/inside`)).items).toMatchObject([{ passId: id }]);
  await guard(`${move}/check-out`);
  await expect(guard(`${move}/check-in`)).rejects.toThrow(/^409 .*already_used/);

  for (const [answer, status] of Object.entries({ confirm: "approved", decline: "rejected" })) {
    const request = { hostUserId: host.id, visitorName: "Luis Díaz", purpose: "Parcel" };
    const walkIn = await guard(`POST ${here}/walk-ins`, request);
    expect(await host(`POST /passes/${walkIn.id}/${answer}`)).toMatchObject({
      origin: "walk_in",
      status,
    });
  }
  const hours = { days: [1, 2, 3], from: "08:00", to: "17:00" };
  const until = toInstant(later(new Date(), 30 * DAY)).slice(0, 10);
  const regular = await host("POST /regulars", { ...visit, visitor, ...hours, until });
  expect((await verify(regular.code)).verdict).toBe("pending_approval");

  await admin(`POST ${here}/updates`, { title: "Water", body: "Off at noon" });
  await admin(`POST ${here}/bans`, { name: visitor.name, reason: "Theft" });
  expect((await verify(code)).pass.visitors).toMatchObject([
    { canEnter: false, refusal: "banned" },
  ]);
  const roster = "Unit,Name,E-mail,Phone,Role\n008,Nkem Obi,nkem@example.com,0803 123 4567,\n";
  expect(await admin(`POST ${here}/roster/preview`, roster)).toMatchObject({
    rows: [{ unitLabel: "008", fullName: "Nkem Obi", phone: "+2348031234567", role: "resident" }],
    problems: [],
  });
  expect(await admin(`GET ${here}/log.csv`)).toContain("Ana Cruz");

  await admin(`POST /memberships/${post.id}/remove`);
  await expect(verify(code)).rejects.toThrow(/^403/);
  await guard("POST /auth/signout");
  expect(await host("POST /me/deletion-request")).toHaveProperty("deletionRequestedAt");
  for (const gone of [guard, host]) await expect(gone("GET /me")).rejects.toThrow(/^401/);
});
