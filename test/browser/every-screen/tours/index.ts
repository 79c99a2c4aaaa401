import type { Tour } from "../tour";
import * as admin from "./admin";
import { guardDesk, verdicts } from "./guard";
import * as newcomer from "./newcomer";
import * as resident from "./resident";
import { serverPages } from "./server-pages";

export const TOURS: Tour[] = [
  ...Object.values(newcomer),
  ...Object.values(resident),
  ...Object.values(admin),
  verdicts,
  guardDesk,
  serverPages,
];
