import { memo, type ReactNode, type Ref, useState } from "react";
import type { TextInput } from "react-native";
import { createBurstWatch, looksLikeCode } from "@/domain/gate/reading";
import { SearchBox } from "@/src/components/SearchBox";
import type { Wanted } from "@/src/hooks/gate-look-up";
import { useSqueezed } from "@/src/theme";

interface Props {
  value: string;
  onChange: (text: string) => void;
  onLookUp: (wanted: Wanted) => void;
  ref: Ref<TextInput>;
}

/** Searches as the guard types. Enter checks a code, whether a person or a scanner typed it. */
export const CodeOrSearchBox = memo(function CodeOrSearchBox(props: Props): ReactNode {
  const { value, onChange, onLookUp, ref } = props;
  const [burst] = useState(createBurstWatch);
  const squeezed = useSqueezed();
  return (
    <SearchBox
      ref={ref}
      label="Code, name, unit or plate"
      placeholder={squeezed ? "Code or name" : undefined}
      value={value}
      onChange={(text) => {
        burst.changed(value, performance.now());
        onChange(text);
      }}
      onSubmitEditing={({ nativeEvent: { text } }) => {
        const scanned = burst.scanned(text);
        if (scanned) onLookUp({ code: scanned, via: "scan" });
        else if (looksLikeCode(text)) onLookUp({ code: text, via: "typed" });
      }}
    />
  );
});
