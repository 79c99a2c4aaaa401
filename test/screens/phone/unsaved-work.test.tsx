import { expect, it } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { apiFrom } from "@/src/api/api";
import { communityChosen } from "@/src/store/preferences";
import { openApp } from "@/test/screens/support/phone";

const page = (...items: object[]) => ({ items, nextCursor: null });
const adminOf = (id: string, timeZone: string) => ({
  communityId: id,
  status: "approved",
  role: "admin",
  community: { id, name: id, timeZone },
});

const ANSWERS: Record<string, object> = {
  getMe: { id: "rosa", fullName: "Rosa Mendes" },
  listMyMemberships: page(adminOf("c1", "Africa/Lagos"), adminOf("c2", "Europe/London")),
  listInside: page({
    id: "s1",
    visitorName: "Ana Cruz",
    checkedInAt: "2027-03-01T09:00:00Z",
    dueOutAt: "2027-03-01T12:00:00Z",
    timeZone: "Africa/Lagos",
  }),
};

function open(path: string) {
  const api = apiFrom(async (name) => ANSWERS[name] ?? new Promise(() => {}));
  return openApp({
    link: `gatelight://${path}`,
    signedIn: { accessToken: "a", refreshToken: "r" },
    backend: () => ({ api, live: { open: () => ({ wake() {}, close() {} }) } }),
  });
}

it("keeps a new regular in its community when another becomes the active one", async () => {
  const { store } = await open("regulars/new");
  await screen.findByText("Hours are in Lagos time");
  await act(async () => store.dispatch(communityChosen("c2")));
  expect(screen.getByText("Hours are in Lagos time")).toBeTruthy();
});

it("asks before Back ends a roll call", async () => {
  await open("communities/c1/inside");
  fireEvent.press(await screen.findByText("Roll call"));
  fireEvent.press(await screen.findByRole("checkbox", { name: /Ana Cruz/ }));
  fireEvent.press(screen.getByLabelText("Back"));
  fireEvent.press(await screen.findByText("Keep editing"));
  expect(screen.getByText(/^1 accounted for/)).toBeTruthy();
});

it("asks before Back drops a roster that was typed in", async () => {
  await open("communities/c1/roster/import");
  fireEvent.changeText(await screen.findByLabelText("Pasted cells"), "B-12, Ana Cruz");
  fireEvent.press(screen.getByLabelText("Back"));
  expect(await screen.findByText("Discard changes?")).toBeTruthy();
});
