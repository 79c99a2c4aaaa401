export { useServices } from "./services";
