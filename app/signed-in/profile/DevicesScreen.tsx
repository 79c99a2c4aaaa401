import type { ReactNode } from "react";
import { DeviceCard } from "@/src/components/accounts/DeviceCard";
import { Button } from "@/src/components/Button";
import { CardList } from "@/src/components/CardList";
import { Text } from "@/src/components/Text";
import { usePagedList } from "@/src/hooks/paged-list";
import { useWrite } from "@/src/hooks/write";

export function DevicesScreen(): ReactNode {
  const list = usePagedList("listSignIns", {}, { live: false });
  const endOthers = useWrite("endOtherSignIns", { done: "Other devices signed out" });
  return (
    <CardList
      {...list}
      skeleton="row"
      maxColumns={1}
      keyOf={({ id }) => id}
      renderItem={(signIn) => <DeviceCard key={signIn.id} signIn={signIn} />}
      empty={null}
      header={
        list.items && <Text tone="soft">Sign out any device that you don't know or use.</Text>
      }
      footer={
        list.items?.some(({ current }) => !current) && (
          <Button
            variant="dangerText"
            style={{ alignSelf: "center" }}
            icon="logout"
            label="Sign out all other devices"
            loading={endOthers.pending}
            onPress={() => endOthers.send({})}
          />
        )
      }
    />
  );
}
