import { MINUTE } from "@/domain/common/time";
import { expect, expectAccessible, test } from "@/test/support/browser";
import { PASSWORD, signUp } from "@/test/support/estate";
import { button, codeIn, emptyHome, enter, field } from "./support";

test("a new user signs up, sets up a profile, and corrects a mistyped address", async ({
  open,
  mailbox,
}) => {
  const page = await open(null, "/");
  await button(page, "Sign up").click();
  await enter(page, { "E-mail": "rosa@exmaple.com", Password: "password1234" });
  await expect(page.getByText("That password is too common")).toBeVisible();
  await expectAccessible(page);
  await enter(page, { Password: PASSWORD });

  await expect(page.getByRole("heading", { name: "Profile setup" })).toBeVisible();
  await expectAccessible(page);
  await enter(page, { "Full name": "Rosa Mendes" });
  await expect(emptyHome(page)).toBeVisible();

  await button(page, /^Confirm \S+@/).click();
  await button(page, "Change the address").click();
  await enter(page, { "E-mail": "rosa@example.com", Password: PASSWORD });
  await field(page, "Code").fill(codeIn(await mailbox.waitForMail("rosa@example.com")));
  await expect(emptyHome(page)).toBeVisible();
  await expect(button(page, /^Confirm \S+@/)).toBeHidden();
});

test("a phone signs in with a texted code, after a wrong number and a resend", async ({
  server,
  open,
  mailbox,
}) => {
  const page = await open(null, "/sign-in");
  await button(page, "Use a phone number").click();
  await button(page, "Country: United Kingdom (+44)").click();
  await page.getByRole("searchbox").fill("austral");
  await page.getByRole("radio", { name: "Australia (+61)" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await enter(page, { "Phone number": "0491 570 157" });

  await button(page, "Change the number").click();
  await enter(page, { "Phone number": "0491 570 156" });
  await expect(page.getByText("+61 491 570 156")).toBeVisible();
  await expect(page.getByText(/Ask for a new code in \d+ s/)).toBeVisible();
  const first = codeIn(await mailbox.waitForSms("+61491570156"));
  await field(page, "Code").fill(first === "111111" ? "222222" : "111111");
  await expect(page.getByText("That code is not right")).toBeVisible();
  await expectAccessible(page);

  await server.clock.advance(MINUTE);
  await button(page, "Send a new code").click();
  await expect(page.getByText("A new code is on its way").first()).toBeVisible();
  const code = codeIn(await mailbox.waitForSms("+61491570156"));
  await field(page, "Code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await enter(page, { "Full name": "Rosa Mendes" });
  await expect(emptyHome(page)).toBeVisible();
});

test("a forgotten password is reset with the mailed code and the profile's phone", async ({
  server,
  open,
  mailbox,
}) => {
  const { email } = await signUp(server, "Rosa Mendes", { phone: "+61491570156" });
  await server.clock.advance(MINUTE);
  const page = await open(null, "/sign-in");
  await enter(page, { "E-mail": email, Password: "a guess in the dark" });
  await expect(page.getByRole("alert").getByText("Wrong e-mail address or password")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Forgot password?").click();
  await button(page, "Send code").click();
  const password = "amber kettle on the porch";
  await enter(page, {
    Code: codeIn(await mailbox.waitForMail(email, /Reset/)),
    "New password": password,
  });
  await expect(field(page, "Phone number in your profile")).toBeFocused();
  await expectAccessible(page);
  expect(page.url()).not.toContain("example");
  await enter(page, { "Phone number in your profile": "0491 570 156" });

  await expect(emptyHome(page)).toBeVisible();
  const { user } = await server.client().signIn({ email, password });
  expect(user.signInEmailConfirmed).toBe(true);
});

test("the owner of an address that someone else signed up with gets a new account", async ({
  server,
  open,
  mailbox,
}) => {
  const { email } = await signUp(server, "Sam Squatter");
  await server.clock.advance(MINUTE);
  const page = await open(null, "/sign-in");
  await field(page, "E-mail").fill(email);
  await button(page, "Forgot password?").click();
  await button(page, "Send code").click();
  await enter(page, {
    Code: codeIn(await mailbox.waitForMail(email, /Reset/)),
    "New password": "amber kettle on the porch",
  });
  const disown = page.getByRole("switch", { name: /I never made this account/ });
  await disown.click();
  await expectAccessible(page);
  await button(page, "Create account").click();
  await expect(field(page, "Full name")).toHaveValue("");
});

test("a gate phone keeps nothing of a guard, yet lets them in while others guess", async ({
  server,
  estate,
  open,
}) => {
  const { email, fullName, id } = estate.guard;
  const page = await open(null, "/profile");
  await enter(page, { "E-mail": email, Password: PASSWORD });
  await button(page, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify([localStorage, sessionStorage])))
    .not.toMatch(new RegExp(`${email}|${fullName}|${id}|Token|Jacaranda`));

  const guess = (password: string) => server.client().signIn({ email, password });
  for (let count = 0; count < 10; count++) await expect(guess("wrong")).rejects.toThrow("Wrong");
  await expect(guess(PASSWORD)).rejects.toThrow("Too many wrong passwords");
  await page.reload();
  await enter(page, { "E-mail": email, Password: PASSWORD });
  await expect(button(page, /^Jacaranda Court/)).toBeVisible();
  expect((await estate.guard.api.listSignIns()).items[0]?.device).toMatch(/^Chrome on /);
});

test.describe("with no SMS service", () => {
  test.use({ environment: { SMS_URL: "" } });

  test("the app offers no phone sign-in", async ({ open }) => {
    const page = await open(null, "/sign-in/phone");
    await expect(page.getByText("This server sends no text messages")).toBeVisible();
    await button(page, "Back").click();
    await expect(button(page, "Sign in")).toBeVisible();
    await expect(button(page, "Use a phone number")).toBeHidden();
  });
});
