import { DefaultTheme, NavigationContainer, type ParamListBase } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from "@react-navigation/native-stack";
import { type ComponentType, type ReactNode, useMemo, useState } from "react";
import { DiscardGuard } from "@/src/components/shell/DiscardGuard";
import { ScreenFrame } from "@/src/components/shell/ScreenFrame";
import { ScreenTop } from "@/src/components/shell/ScreenTop";
import { useTheme } from "@/src/theme";
import { linkingFor } from "./linking";
import type { Screens } from "./types";

const Stack = createNativeStackNavigator<ParamListBase>();

const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }): string =>
    options?.title ? `${options.title} · Gatelight` : "Gatelight",
};

function header({ options, back, navigation }: NativeStackHeaderProps): ReactNode {
  return <ScreenTop title={options.title} onBack={back && (() => navigation.goBack())} />;
}

/** A link from one pass to another changes only params. The screen must start afresh all the same. */
function subjectOf(params: object = {}): string {
  return JSON.stringify(Object.entries(params).filter(([name]) => name.endsWith("Id")));
}

interface Props {
  screens: Screens;
  /** Opens over the first screen, if it names one of the others. */
  link?: string | null;
  /** Lives beside the screens, and can navigate. */
  children?: ReactNode;
}

/** One stack of screens. Each stage has its own, so nothing of one is reachable from the next. */
export function Stage({ screens, link, children }: Props): ReactNode {
  const { dark, colors } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [dark, colors],
  );
  const [linking] = useState(() => linkingFor(screens));
  const [initialState] = useState(() => (link ? linking.getStateFromPath(link) : undefined));

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator
        screenOptions={{ header }}
        screenLayout={({ route, navigation, children: screen }) => (
          <ScreenFrame
            key={subjectOf(route.params)}
            onBack={route.name === Object.keys(screens)[0] ? undefined : () => navigation.goBack()}
          >
            <DiscardGuard>{screen}</DiscardGuard>
          </ScreenFrame>
        )}
      >
        {Object.entries(screens).map(([name, { component, title, bare }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={{ title, headerShown: !bare }}
          />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
