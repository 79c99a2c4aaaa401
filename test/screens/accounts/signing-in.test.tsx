import { describe, expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { ACCESS_TOKEN_MS } from "@/domain/accounts/sign-ins";
import { fakeEstate } from "@/test/screens/support/on-fake";
import { press, type } from "@/test/screens/support/steps";
import { PASSWORD } from "@/test/support/estate";

describe("signing in", () => {
  it("by e-mail refuses a wrong password, and leads a returning user Home", async () => {
    const { open, resident } = await fakeEstate();
    await open(null);
    await type("E-mail", resident.email);
    await type("Password", "not the password");
    await press("Sign in");
    expect(await screen.findByText("Wrong e-mail address or password")).toBeTruthy();

    await type("Password", PASSWORD);
    await press("Sign in");
    expect(await screen.findByText("No passes yet – create one")).toBeTruthy();
  });

  it("by a texted code leads a new user through Profile setup", async () => {
    const { open, fake } = await fakeEstate();
    await open(null);
    await press("Use a phone number");
    await type("Phone number", "0802 123 4567");
    await press(/code/i);
    expect(fake.texts).toMatchObject([{ to: "+2348021234567" }]);
    await type("Code", fake.texts[0]!.text);
    await type("Full name", "Chidi Eze");
    await press("Continue");
    expect(await screen.findByText("Join or create a community")).toBeTruthy();
  });
});

describe("a 401", () => {
  it("for an expired token costs one refresh, and the write goes through", async () => {
    const { open, resident, clock } = await fakeEstate();
    const app = await open(resident);
    clock.advance(ACCESS_TOKEN_MS);
    await app.goTo("profile/edit");
    await type("Full name", "Rosa M. Mendes");
    await press(/Save/);
    expect((await resident.api.getMe()).fullName).toBe("Rosa M. Mendes");
    expect(app.callsTo("refresh")).toBe(1);
  });

  it("that a refresh can't cure signs the user out, and forgets their tokens", async () => {
    const { open, resident } = await fakeEstate();
    const app = await open(resident);
    await app.setOffline(true);
    await resident.api.signOut();
    await app.setOffline(false);
    expect(await screen.findByText("Forgot password?")).toBeTruthy();
    expect(app.callsTo("refresh")).toBe(1);
    expect(await app.tokens.read()).toBeNull();
  });
});
