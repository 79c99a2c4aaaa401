import type { ReactNode } from "react";
import { displayAge } from "@/domain/inbox/age";
import type { NotificationGroup } from "@/domain/inbox/groups";
import { NoteCard } from "@/src/components/NoteCard";
import { useServices } from "@/src/context";
import { lookOf } from "./looks";

interface Props {
  group: NotificationGroup;
  /** The community's name, for someone who belongs to several. */
  place: string | undefined;
  now: Date;
  onPress: () => void;
  onUnfold: () => void;
}

export function NotificationCard({ group, place, now, ...handlers }: Props): ReactNode {
  const { timeZone } = useServices().locale();
  const [latest] = group;
  const age = displayAge(latest.createdAt, now, timeZone);
  const several = group.length > 1;
  return (
    <NoteCard
      {...lookOf(latest.type)}
      {...handlers}
      title={several ? `${group.length} arrivals on one pass` : latest.title}
      body={several ? group.map(({ title }) => title).join("\n") : latest.body}
      date={place ? `${age} · ${place}` : age}
      unread={group.some(({ readAt }) => !readAt)}
    />
  );
}
