export function Unbuilt(): null {
  return null;
}
