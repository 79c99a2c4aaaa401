import type { ComponentProps, ReactNode } from "react";
import type { EmptyStateProps } from "@/src/components/EmptyState";
import { SearchBox } from "@/src/components/SearchBox";

export const NO_SUCH_PERSON: EmptyStateProps = {
  icon: "account-search-outline",
  title: "No match",
  message: "Try the start of a name, or a unit.",
};

export function PeopleSearch(props: ComponentProps<typeof SearchBox>): ReactNode {
  return <SearchBox placeholder="Name or unit" {...props} />;
}
