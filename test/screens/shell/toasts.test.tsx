import { expect, it } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { SECOND } from "@/domain/common/time";
import { fakeEstate } from "@/test/screens/support/on-fake";
import { meanwhile, press, settle } from "@/test/screens/support/steps";

const toasts = () => screen.queryAllByText("Water off", { includeHiddenElements: true });

async function hearNews() {
  const { open, resident, admin, communityId } = await fakeEstate();
  await open(resident);
  await meanwhile(() => admin.api.postUpdate({ communityId, title: "Water off", body: "At ten." }));
  expect(toasts()).toHaveLength(1);
}

it("follows the user to the next screen, and goes by itself", async () => {
  await hearNews();
  await press(/^Profile/);
  expect(toasts()).toHaveLength(1);
  expect(screen.getByText("Water off")).toBeTruthy();
  await settle(6 * SECOND);
  expect(toasts()).toHaveLength(0);
});

it("can be dismissed at once", async () => {
  await hearNews();
  await press("Dismiss");
  expect(toasts()).toHaveLength(0);
});

it("gives the header back when the keyboard reaches the switcher", async () => {
  await hearNews();
  fireEvent(screen.getByRole("button", { name: /switch community/ }), "focus");
  expect(toasts()).toHaveLength(0);
});
