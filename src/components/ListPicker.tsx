import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { searchWords } from "@/domain/common/text";
import { radius, space } from "@/src/theme";
import { EmptyState } from "./EmptyState";
import { Labelled, type FieldWords } from "./Labelled";
import { OptionList } from "./OptionList";
import { OptionRow, type Option } from "./OptionRow";
import { SCROLL_MANNERS } from "./Scroller";
import { OrderedCell } from "./OrderedCell";
import { SearchBox } from "./SearchBox";
import { Sheet } from "./Sheet";
import { Tap } from "./Tap";
import { ValueBox } from "./ValueBox";

const SEARCHED_FROM = 8;

interface Choices<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export interface ListPickerProps<Value extends string> extends Choices<Value>, FieldWords {
  placeholder?: string;
  large?: boolean;
}

/** A box that opens a sheet of options. */
export function ListPicker<Value extends string>({
  options,
  value,
  onChange,
  placeholder = "Choose",
  large,
  ...words
}: ListPickerProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label;
  return (
    <Labelled {...words}>
      <Tap
        aria-label={`${words.label}: ${text ?? placeholder}`}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={styles.box}
      >
        <ValueBox
          text={text}
          placeholder={placeholder}
          icon="chevron-down"
          invalid={!!words.error}
          large={large}
        />
      </Tap>
      <ListSheet
        visible={open}
        onClose={() => setOpen(false)}
        title={words.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Labelled>
  );
}

interface ListSheetProps<Value extends string> extends Choices<Value> {
  visible: boolean;
  onClose: () => void;
  title: string;
}

/** Options in a sheet, which closes on a choice. A long list has a search box. */
export function ListSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheet
}: ListSheetProps<Value>): ReactNode {
  const long = options.length >= SEARCHED_FROM;

  function choose(chosen: Value): void {
    sheet.onClose();
    onChange(chosen);
  }

  const choices = { options, value, onChange: choose };
  return (
    <Sheet tall={long} {...sheet}>
      {long ? <Matches {...choices} /> : <OptionList label={sheet.title} {...choices} />}
    </Sheet>
  );
}

function Matches<Value extends string>({ options, value, onChange }: Choices<Value>): ReactNode {
  const [query, setQuery] = useState("");
  const wanted = searchWords(query);
  const matches = options
    .filter(({ label, hint = "" }) =>
      wanted.every((word) => searchWords(`${label} ${hint}`).join("").includes(word)),
    )
    .sort((one, other) => Number(other.value === value) - Number(one.value === value));
  return (
    <>
      <View style={styles.row}>
        <SearchBox label="Search" value={query} onChange={setQuery} />
      </View>
      <FlashList
        CellRendererComponent={OrderedCell}
        {...SCROLL_MANNERS}
        // A new search starts again from the top.
        key={query}
        data={matches}
        keyExtractor={(option) => option.value}
        renderItem={({ item: { value: own, ...words } }) => (
          <View style={styles.row}>
            <OptionRow chosen={own === value} onPress={() => onChange(own)} {...words} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState icon="magnify" title="No match" message="Try fewer letters." />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.field },
  row: { paddingHorizontal: space.lg, paddingVertical: 3 },
});
