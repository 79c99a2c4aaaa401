import { jest } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { SECOND } from "@/domain/common/time";

/** Hosts that may hold bare text. A phone crashes on text in any other, and a browser doesn't. */
const TEXT_HOSTS = ["Text", "TextInput"];

type Drawn = NonNullable<ReturnType<typeof screen.toJSON>>;

function refuseStrayText(drawn: Drawn): void {
  for (const { type, children } of [drawn].flat()) {
    for (const child of children ?? []) {
      if (typeof child !== "string") refuseStrayText(child);
      else if (!TEXT_HOSTS.includes(type))
        throw new Error(`"${child}" is in a ${type}, not a Text`);
    }
  }
}

/** An answer draws a screen that asks again, each on a timer of its own. */
const ROUNDS = 5;

/** Lets the app finish what it has begun, while that much of its time passes. */
export async function settle(milliseconds = 100): Promise<void> {
  for (let round = 0; round < ROUNDS; round++) {
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / ROUNDS));
    refuseStrayText(screen.toJSON() ?? []);
  }
}

export async function press(name: string | RegExp, role = "button"): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
  await settle();
}

export async function type(label: string | RegExp, text: string): Promise<void> {
  const box = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(box, text);
    fireEvent(box, "blur");
  });
  await settle();
}

/** Something that happens on another device, of which the app may hear by its live feed. */
export async function meanwhile(elsewhere: () => Promise<unknown>): Promise<void> {
  await act(elsewhere);
  await settle(SECOND);
}
