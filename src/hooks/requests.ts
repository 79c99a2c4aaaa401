/** How many requests wait for the user's answer, for the tab's badge. */
export function useRequestCount(): number {
  return 0;
}
