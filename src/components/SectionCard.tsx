import type { ReactNode } from "react";
import { Card } from "./Card";
import { SectionTitle, type SectionTitleProps } from "./SectionTitle";

interface Props extends Omit<SectionTitleProps, "large"> {
  children: ReactNode;
}

export function SectionCard({ children, ...title }: Props): ReactNode {
  return (
    <Card>
      <SectionTitle {...title} />
      {children}
    </Card>
  );
}
