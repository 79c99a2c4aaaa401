export type { Services } from "./runtime";
export { useServices } from "./services";
