import { expect, test } from "vitest";
import { withoutDetailsOf } from "@/domain/accounts/deletion";
import { describeDevice } from "@/domain/accounts/sign-ins";
import type { User } from "@/domain/accounts/types";

test.each([
  ["Mozilla/5.0 (Windows NT 10.0) Chrome/140.0 Safari/537.36 Edg/140.0", "Edge on Windows"],
  ["Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0 Mobile Safari/537.36", "Chrome on Android"],
  ["Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) Safari/604.1", "Safari on iOS"],
  ["okhttp/4.12.0", "The app on Android"],
  ["Gatelight/1 CFNetwork/3826.500.131 Darwin/24.5.0", "The app on iOS"],
  ["", "Unknown device"],
])("%j is described as %s", (userAgent, description) => {
  expect(describeDevice(userAgent)).toBe(description);
});

test("a stored answer loses a deleted user's details and nothing else", () => {
  const address = { unit: "B-12", street: "14 Marina Road", city: "Lagos" };
  const rosa = { fullName: "Rosa Mendes", phone: "+61491570156", contactEmail: "", address };
  const ana = { fullName: "Ana Cruz", phone: "", unitLabel: "B-12", visits: 0, invitedAs: null };
  const strip = withoutDetailsOf({ ...rosa, signInEmail: null, signInPhone: null } as User);
  expect(strip({ items: [rosa, ana] })).toEqual({
    items: [
      {
        fullName: "Deleted user",
        phone: "",
        contactEmail: "",
        address: { unit: "", street: "", city: "" },
      },
      ana,
    ],
  });
});
