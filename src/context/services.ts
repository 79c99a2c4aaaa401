import { createContext, useContext } from "react";
import type { Runtime } from "./runtime";

export const ServicesContext = createContext<Runtime | null>(null);

export function useServices(): Runtime {
  const runtime = useContext(ServicesContext);
  if (!runtime) throw new Error("useServices needs the app's providers above it");
  return runtime;
}
