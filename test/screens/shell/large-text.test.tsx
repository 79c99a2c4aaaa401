import { expect, it } from "@jest/globals";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions, ScrollView, StyleSheet } from "react-native";
import { SearchBox } from "@/src/components/SearchBox";
import { Segments } from "@/src/components/Segments";

const SCREEN = { width: 320, height: 568, scale: 2, fontScale: 2 };
Dimensions.set({ window: SCREEN, screen: SCREEN });

it("gives a search box's words as text that can wrap, until something is typed", async () => {
  const box = (value: string) => (
    <SearchBox label="Name or unit" value={value} onChange={() => {}} />
  );
  const drawn = { includeHiddenElements: true };
  render(box(""));
  expect(await screen.findByText("Name or unit", drawn)).toBeTruthy();
  expect(screen.queryByPlaceholderText("Name or unit")).toBeNull();

  screen.rerender(box("B-12"));
  expect(screen.queryByText("Name or unit", drawn)).toBeNull();
});

it("wraps segments within the screen's width", () => {
  const options = ["Gate", "Passes", "Regulars"].map((value) => ({ value, label: value }));
  render(<Segments label="Sections" options={options} value="Gate" onChange={() => {}} />);
  fireEvent(screen.UNSAFE_getByType(ScrollView), "layout", { nativeEvent: { layout: SCREEN } });
  expect(StyleSheet.flatten(screen.getByLabelText("Sections").props.style)).toMatchObject({
    width: 320,
    flexWrap: "wrap",
  });
});
