import { once } from "node:events";
import { describe, expect, it } from "vitest";
import { WebSocket } from "ws";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";

const METRICS_TOKEN = "a-token-for-the-scraper";
const server = await serverForFile({ environment: { METRICS_TOKEN, LOG_LEVEL: "debug" } });
const usual = await serverForFile({ environment: { ...server.environment, METRICS_TOKEN: "" } });
server.app.get("/broken", () => server.query("select 'Rosa Mendes'::integer"));
const pass = await (await makeEstate(server)).makePass();

describe("the log", () => {
  it("has a line for each request, under the id that the answer carries", async () => {
    const { headers } = await server.app.inject(`/passes/${pass.id}`);

    expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({
        reqId: headers["x-request-id"],
        method: "GET",
        route: "/passes/:passId",
        status: 401,
      }),
    );
  });

  it("never holds a link's secret, however the link is opened", async () => {
    const { pathname } = new URL(pass.link!);
    for (const url of [pathname, `${pathname}/typo`, `${pathname}%`]) await server.app.inject(url);
    await server.app.inject({ method: "POST", url: pathname });
    await once(new WebSocket((await server.listen()) + pathname), "close");

    expect(server.logLines.join()).not.toContain(pathname.split("/").at(-1));
  });

  it("places an unexpected error, and neither it nor the answer quotes it", async () => {
    const reply = await server.app.inject("/broken");
    server.app.log.error(new Error("Rosa Mendes"));
    server.app.log.warn({ err: new Error("Rosa Mendes") }, "Rosa Mendes");

    expect(reply.json()).toEqual({
      error: { code: "internal", message: "Something went wrong on the server" },
    });
    expect(server.logLines.join()).toMatch(/"code":"22P02","frames":\["/);
    expect(server.logLines.join()).not.toContain("Rosa");
  });
});

describe("metrics", () => {
  const scrape = ({ app }: typeof server, token: string) =>
    app.inject({ url: "/metrics", headers: { authorization: `Bearer ${token}` } });

  it("don't exist by default, and otherwise need the token", async () => {
    expect((await scrape(usual, METRICS_TOKEN)).statusCode).toBe(404);
    expect((await scrape(server, "another")).statusCode).toBe(401);
  });

  it("count requests by route, and show mail that waits", async () => {
    server.clock.advance(90_000);

    expect((await scrape(server, METRICS_TOKEN)).body.split("\n")).toEqual(
      expect.arrayContaining([
        'gatelight_request_seconds_count{method="POST",route="/passes",status="200"} 1',
        "gatelight_database_up 1",
        "gatelight_outbox_messages 3",
        "gatelight_outbox_oldest_seconds 90",
      ]),
    );
  });
});
