import type { ReactNode } from "react";
import { View } from "react-native";
import { Spinner } from "@/src/components/Spinner";
import { Wordmark } from "@/src/components/Wordmark";
import { makeStyles } from "@/src/theme";

/** Shows before there is a screen to show. `children` take the spinner's place. */
export function Starting({ children }: { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <Wordmark />
      {children || <Spinner large label="Loading" />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  page: { flex: 1, alignItems: "center", justifyContent: "center", gap: space.xl },
}));
