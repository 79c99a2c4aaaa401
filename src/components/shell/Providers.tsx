import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect, useMemo, useSyncExternalStore } from "react";
import { View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { Refusal } from "@/domain/api/refusal";
import { NoConnection, problemText } from "@/src/api/errors";
import { haptics } from "@/src/components/haptics";
import { showToast, ToastHost } from "@/src/components/toast";
import { type Feedback, FeedbackContext } from "@/src/context/feedback";
import type { Runtime } from "@/src/context/runtime";
import { ServicesContext, useServices } from "@/src/context/services";
import { DatePickerContext } from "@/src/context/date-picker";
import { useThemeChoice } from "@/src/hooks/theme-choice";
import { ThemeProvider, useTheme } from "@/src/theme";

function feedbackOf({ crashes }: Runtime): Feedback {
  return {
    succeeded(message) {
      haptics.success();
      if (message) showToast(message);
    },
    failed(error) {
      haptics.error();
      showToast(problemText(error), { tone: "danger" });
      if (!(error instanceof Refusal || error instanceof NoConnection)) crashes.report(error);
    },
  };
}

function Ground({ children }: { children: ReactNode }): ReactNode {
  const { dark, colors } = useTheme();
  const { status } = useServices();
  const signedIn = useSyncExternalStore(status.subscribe, status.get) === "signedIn";
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page]);
  return (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar style={dark ? "light" : "dark"} />
      {children}
      <ToastHost inHeader={signedIn} />
    </View>
  );
}

function Themed({ children }: { children: ReactNode }): ReactNode {
  const [choice] = useThemeChoice();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider choice={choice}>
        <Ground>{children}</Ground>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

export function Providers({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactNode {
  const feedback = useMemo(() => feedbackOf(runtime), [runtime]);
  return (
    <ServicesContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <FeedbackContext value={feedback}>
            <DatePickerContext value={runtime.DatePicker}>
              <Themed>{children}</Themed>
            </DatePickerContext>
          </FeedbackContext>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
