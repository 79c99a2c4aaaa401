import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Card } from "./Card";
import { SectionTitle, type SectionTitleProps } from "./SectionTitle";

interface Props extends Omit<SectionTitleProps, "large"> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionCard({ children, style, ...title }: Props): ReactNode {
  return (
    <Card style={style}>
      <SectionTitle {...title} />
      {children}
    </Card>
  );
}
