import { createContext, useContext } from "react";

/** How hooks tell the user what became of an action. */
export interface Feedback {
  succeeded: (message?: string) => void;
  failed: (error: unknown) => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error("useFeedback needs the app's providers above it");
  return feedback;
}
