import { expect, test } from "vitest";
import { passTicket, ticketText } from "@/domain/passes/share";
import { showPass } from "@/domain/passes/view";
import { NOW, samplePass } from "./sample";

const place = { name: "Jacaranda Court", address: "14 Marina Road, Lagos" };

test("shared text has the code, the place, the times in its zone, and the link", () => {
  const pass = showPass(samplePass(), { userId: "host", role: "resident" }, NOW);
  expect(ticketText(passTicket(pass, place)!).split("\n")).toEqual([
    "Gate pass for Ana Cruz",
    "Code: K7M2-9XQP",
    "",
    "Jacaranda Court",
    "14 Marina Road, Lagos",
    "01 Mar 2027, 18:00 – 22:00 (Lagos time)",
    "",
    "Show this at the gate:",
    "https://gate.example.com/v/secret",
  ]);
});

test("a guard has nothing to share", () => {
  const pass = showPass(samplePass(), { userId: "guard", role: "guard" }, NOW);
  expect(passTicket(pass, place)).toBeNull();
});
