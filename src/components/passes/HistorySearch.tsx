import { type ReactNode, startTransition, useState } from "react";
import { SearchBox } from "@/src/components/SearchBox";

interface Props {
  onSearch: (typed: string) => void;
  filtered: boolean;
  onFilter: () => void;
}

/** It holds its own text, so that a key shows at once and the list follows when there is time. */
export function HistorySearch({ onSearch, ...filters }: Props): ReactNode {
  const [typed, setTyped] = useState("");
  function change(text: string): void {
    setTyped(text);
    startTransition(() => onSearch(text));
  }
  return <SearchBox label="Search by visitor name" value={typed} onChange={change} {...filters} />;
}
