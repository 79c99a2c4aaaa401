import type { ReactNode } from "react";
import { problemText } from "@/src/api/errors";
import { DeviceCard } from "@/src/components/accounts/DeviceCard";
import { Button } from "@/src/components/Button";
import { CardList } from "@/src/components/CardList";
import { Text } from "@/src/components/Text";
import { useRead } from "@/src/hooks/read";
import { useOffline } from "@/src/hooks/session";
import { useWrite } from "@/src/hooks/write";

export function DevicesScreen(): ReactNode {
  const { data, error, isLoading, refetch } = useRead("listSignIns", {});
  const offline = useOffline();
  const endOthers = useWrite("endOtherSignIns", { done: "Other devices signed out" });
  return (
    <CardList
      items={data?.items}
      loading={isLoading}
      error={error ? problemText(error) : undefined}
      offline={offline}
      onRefresh={refetch}
      skeleton="row"
      keyOf={({ id }) => id}
      renderItem={(signIn) => <DeviceCard signIn={signIn} />}
      empty={null}
      header={<Text tone="soft">Sign out any device that you don't know or no longer use.</Text>}
      footer={
        data?.items.some(({ current }) => !current) && (
          <Button
            variant="dangerOutlined"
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
