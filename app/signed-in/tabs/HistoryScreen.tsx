import { type ReactNode, useCallback, useState } from "react";
import { useAppNavigation } from "@/app/navigation";
import { searchFor } from "@/domain/common/search";
import { formatDay } from "@/domain/common/time";
import type { MyMembership } from "@/domain/communities/types";
import type { Pass } from "@/domain/passes/types";
import { CardList } from "@/src/components/CardList";
import type { EmptyStateProps } from "@/src/components/EmptyState";
import {
  administers,
  type HistoryChoice,
  HistoryFilters,
} from "@/src/components/passes/HistoryFilters";
import { HistorySearch } from "@/src/components/passes/HistorySearch";
import { hostAndUnit } from "@/src/components/passes/looks";
import { PassCard } from "@/src/components/passes/PassCard";
import { SectionTitle } from "@/src/components/SectionTitle";
import { NotLoaded } from "@/src/components/shell/NotLoaded";
import { withZoneNote } from "@/src/components/zone-note";
import { useHistory } from "@/src/hooks/history";
import { useActiveMembership, useMemberships } from "@/src/hooks/memberships";
import { useMe } from "@/src/hooks/session";

/** An admin starts on their community's history, and anyone else on their own. */
export function HistoryScreen(): ReactNode {
  const { query } = useMemberships();
  const active = useActiveMembership();
  const communityId = active && administers(active) ? active.communityId : "";
  if (!query.data) return <NotLoaded query={query} shape="person" />;
  return <PastPasses key={communityId} usual={{ communityId, from: "", to: "" }} />;
}

function describe({ from, to }: HistoryChoice, membership: MyMembership | undefined): string {
  const days = `${from && ` from ${formatDay(from)}`}${to && ` until ${formatDay(to)}`}`;
  if (!membership) return `Your past passes${days}`;
  const { name, timeZone } = membership.community;
  const text = `${administers(membership) ? "Everyone's" : "Your"} past passes in ${name}${days}`;
  return days ? withZoneNote(text, `${from || to}T12:00:00Z`, timeZone) : text;
}

function PastPasses({ usual }: { usual: HistoryChoice }): ReactNode {
  const navigation = useAppNavigation();
  const me = useMe();
  const { all } = useMemberships();
  const [choice, setChoice] = useState(usual);
  const [typed, setTyped] = useState("");
  const [choosing, setChoosing] = useState(false);

  const membershipOf = (id: string): MyMembership | undefined =>
    all.find(({ communityId }) => communityId === id);
  const chosen = membershipOf(choice.communityId);
  const scope = administers(chosen) ? "community" : "own";
  const filtered = choice.communityId !== usual.communityId || Boolean(choice.from || choice.to);
  const history = useHistory(
    {
      scope,
      communityId: chosen?.communityId,
      from: choice.from || undefined,
      to: choice.to || undefined,
    },
    typed,
  );

  const open = useCallback(
    (pass: Pass) => navigation.navigate("PassDetail", { passId: pass.id, readOnly: true }),
    [navigation],
  );
  const repeat = useCallback(
    (pass: Pass) => navigation.navigate("NewPass", { fromPassId: pass.id }),
    [navigation],
  );

  function placeOf(pass: Pass): string | undefined {
    return scope === "community"
      ? hostAndUnit(pass)
      : membershipOf(pass.communityId)?.community.name;
  }

  const isSought = searchFor(history.query);
  function soughtOn({ visitors }: Pass): string | undefined {
    return visitors.length > 1
      ? visitors.find(({ name }) => isSought({ texts: [name] }))?.id
      : undefined;
  }

  const empty: EmptyStateProps = history.query
    ? {
        icon: "account-search-outline",
        title: "No match",
        message: "No past visitor has that name.",
      }
    : {
        icon: "history",
        title: "No past visits",
        message: filtered ? "None fits these filters." : "A pass moves here once it is over.",
      };

  return (
    <>
      <CardList
        {...history}
        keyOf={(pass) => pass.id}
        renderItem={(pass) => (
          <PassCard
            pass={pass}
            place={placeOf(pass)}
            leadId={soughtOn(pass)}
            onOpen={open}
            onRepeat={pass.hostUserId === me.id ? repeat : undefined}
          />
        )}
        header={
          <>
            <SectionTitle large title="History" subtitle={describe(choice, chosen)} />
            <HistorySearch
              onSearch={setTyped}
              filtered={filtered}
              onFilter={() => setChoosing(true)}
            />
          </>
        }
        empty={
          filtered
            ? { ...empty, action: { label: "Clear filters", onPress: () => setChoice(usual) } }
            : empty
        }
      />
      <HistoryFilters
        visible={choosing}
        onClose={() => setChoosing(false)}
        value={choice}
        cleared={usual}
        onApply={setChoice}
        memberships={all}
      />
    </>
  );
}
