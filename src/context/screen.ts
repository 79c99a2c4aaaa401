import { createContext } from "react";

/** False under a screen or tab that another one covers. Its reads wait until it shows again. */
export const ScreenShowing = createContext(true);

/** Closes the screen, where another lies beneath it. */
export const ScreenBack = createContext<(() => void) | undefined>(undefined);

/**
 * Lets a form with changes hold its screen, which then asks before it closes, unless `mayClose`
 * says otherwise at that moment. Returns a way to let go.
 */
export type HoldScreen = (mayClose: () => boolean) => () => void;

export const ScreenHold = createContext<HoldScreen | null>(null);
