import { expect, test } from "vitest";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { codeSentTo, newPhone, WITH_SMS } from "./accounts/support";

/* Text as people's keyboards give it must do what clean text does. */

const server = await serverForFile({ environment: WITH_SMS });
const { communityId, admin, guard, makePass } = await makeEstate(server);

const inScript = (zero: string, text: string) =>
  text.replace(/\d/g, (digit) => String.fromCharCode(zero.charCodeAt(0) + Number(digit)));

test.each(["٠", "۰", "०", "০"])("a number pad whose zero is %s signs in by phone", async (zero) => {
  const [anyone, phone] = [server.client(), newPhone()];
  const { challengeId } = await anyone.requestPhoneCode({ phone: inScript(zero, phone) });
  const code = inScript(zero, await codeSentTo(server, phone));
  expect((await anyone.verifyPhoneCode({ challengeId, code })).user.signInPhone).toBe(phone);
});

test.each([
  ["احمد", { name: "أحمد سالم" }],
  ["محمد", { name: "مُحَمَّد علي" }],
  ["كريم", { name: "کریم رضا" }],
  ["דוד", { name: "דָּוִד לוי" }],
  ["4821", { name: "Omar Said", vehiclePlate: "س ص ٤٨٢١" }],
  ["oneill", { name: "Pat Oʼneill" }],
])("the gate's search for %s finds %j", async (query, visitor) => {
  const { id } = await makePass({ visitors: [visitor] });
  expect((await guard.api.searchGate({ communityId, query })).items).toMatchObject([{ id }]);
});

test.each([
  ["Sean O'Brien", "Sean OBrien", true],
  ["Liam ODonnell", "Liam O’Donnell", true],
  ["Mary-Jane Watson", "Watson, Maryjane", true],
  ["Jean-Paul Roux", "Jean Paul Roux", true],
  ["Luis De Souza", "Luis DeSouza", true],
  ["Abdulrahman Bello", "Abdul Rahman Bello", true],
  ["Wang Fang", "Wangfang", true],
  ["Li Sa", "Lisa Parker", false],
  ["Jo Ames", "Joan Ames", false],
])("a ban of %s, held against %s, matches: %s", async (name, given, banned) => {
  await admin.api.addBan({ communityId, name, reason: "Theft" });
  const { code } = await makePass({ visitors: [{ name: given }] });
  const { pass } = await guard.api.verifyCode({ communityId, code });
  expect(pass.visitors[0].canEnter).toBe(!banned);
});

test("a time zone is stored by its proper name, whatever its case", async () => {
  const { community } = await makeEstate(server, { timeZone: "asia/kolkata" });
  expect(community).toMatchObject({ timeZone: "Asia/Kolkata", country: "IN" });
});
