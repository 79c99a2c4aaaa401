import type { ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { displayCode, readCode } from "@/domain/common/codes";
import { looksLikeCode } from "@/domain/gate/reading";
import type { Pass } from "@/domain/passes/types";
import { Button } from "@/src/components/Button";
import { Notice } from "@/src/components/Notice";
import { SCROLL_MANNERS, Scroller } from "@/src/components/Scroller";
import { Spinner } from "@/src/components/Spinner";
import { useGateSearch } from "@/src/hooks/gate";
import type { Wanted } from "@/src/hooks/gate-look-up";
import { space } from "@/src/theme";
import { FoundPass } from "./FoundPass";

interface Props {
  communityId: string;
  typed: string;
  onLookUp: (wanted: Wanted) => void;
  onWalkIn: () => void;
  /** Shown instead, for as long as nothing is found. */
  otherwise?: ReactNode;
}

const admits = (pass: Pass): boolean => pass.visitors.some(({ canEnter }) => canEnter);

export function SearchResults({
  communityId,
  typed,
  onLookUp,
  onWalkIn,
  otherwise,
}: Props): ReactNode {
  const { items, query, error, loadingMore, onRefresh, onLoadMore } = useGateSearch(
    communityId,
    typed,
  );
  const isCode = looksLikeCode(typed);
  if (otherwise && !items?.length) return otherwise;

  function found(): ReactNode {
    if (error) {
      const retry = { label: "Try again", onPress: onRefresh };
      return !isCode && <Notice tone="warn" message={error} action={retry} />;
    }
    if (!items?.length) {
      if (isCode) return null;
      if (!items) return <Spinner label="Searching" />;
      return (
        <Scroller style={styles.list}>
          <Notice
            icon="account-search-outline"
            title="No current pass matches"
            message="Try a name, a unit or part of a plate. A code has 8 characters."
            action={{ label: "Walk-in request", onPress: onWalkIn }}
          />
        </Scroller>
      );
    }
    return (
      <FlatList
        {...SCROLL_MANNERS}
        aria-label="Matching passes"
        role="group"
        data={[...items].sort((one, other) => Number(admits(other)) - Number(admits(one)))}
        initialNumToRender={5}
        windowSize={3}
        renderItem={({ item }) => <FoundPass pass={item} query={query} onLookUp={onLookUp} />}
        ListFooterComponent={loadingMore ? <Spinner label="Loading more" /> : null}
        onEndReached={onLoadMore}
        style={styles.list}
        contentContainerStyle={styles.cards}
      />
    );
  }

  return (
    <>
      {found()}
      {isCode && !otherwise && (
        <Button
          label={`Verify ${displayCode(readCode(typed))}`}
          icon="keyboard-outline"
          variant={items?.length ? "tonal" : "filled"}
          size="large"
          onPress={() => onLookUp({ code: typed, via: "typed" })}
        />
      )}
    </>
  );
}

// Unlike the other lists, this one is only as tall as its cards, which then lie by the thumb.
const styles = StyleSheet.create({ list: { flexGrow: 0 }, cards: { gap: space.sm } });
