import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { AppParams } from "./types";

export type { ScreenProps, ScreenTable } from "./types";

/** For tabs and panels, which get no `navigation` prop of the stack. */
export function useAppNavigation(): NativeStackNavigationProp<AppParams> {
  return useNavigation<NativeStackNavigationProp<AppParams>>();
}
