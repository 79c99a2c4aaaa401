import { expect, test } from "vitest";
import { PASSWORD, signUp } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";

const server = await serverForFile();
const address = { unit: "B-12", street: "14 Marina Road", city: "Lagos" };

test("a profile is cleaned as it is stored", async () => {
  const { api } = await signUp(server, "  Rosa   Mendes ", {
    phone: "+61 0491 570 156",
    contactEmail: " Rosa@Example.COM ",
    address,
  });
  expect(await api.getMe()).toMatchObject({
    fullName: "Rosa Mendes",
    phone: "+61491570156",
    contactEmail: "rosa@example.com",
    address,
    deletionRequestedAt: null,
  });
});

test("a field that is left out stays, and a blank one is cleared", async () => {
  const { api } = await signUp(server, "Rosa Mendes", { phone: "+61491570156", address });
  expect(await api.updateMe({ phone: "", address: { city: "Abuja" } })).toMatchObject({
    fullName: "Rosa Mendes",
    phone: "",
    address: { ...address, city: "Abuja" },
  });
});

test.each([
  ["fullName", " "],
  ["fullName", "deleted  USER"],
  ["phone", "12345"],
  ["contactEmail", "rosa at home"],
])("%s refuses %j", async (field, value) => {
  const { api } = await signUp(server, "Rosa Mendes");
  await expect(api.updateMe({ [field]: value })).rejects.toMatchObject({
    status: 422,
    fields: { [field]: expect.any(String) },
  });
});

test("the contact e-mail is no way to sign in, and leaves the address free", async () => {
  const { api, email, id } = await signUp(server, "Rosa Mendes", {
    contactEmail: "home@example.com",
  });
  const credentials = { email: "home@example.com", password: PASSWORD };
  await expect(server.client().signIn(credentials)).rejects.toMatchObject({ status: 401 });
  expect((await server.client().signUp(credentials)).user.id).not.toBe(id);
  expect((await api.getMe()).signInEmail).toBe(email);
});
