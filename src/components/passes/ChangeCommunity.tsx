import { type ReactNode, useState } from "react";
import type { Community } from "@/domain/communities/types";
import { Button } from "@/src/components/Button";
import { ListSheet } from "@/src/components/ListPicker";

interface Props {
  choices: Community[];
  value: string;
  onChange: (communityId: string) => void;
}

export function ChangeCommunity({ choices, ...choice }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="tonal"
        size="small"
        label="Change"
        aria-label="Change community"
        onPress={() => setOpen(true)}
      />
      <ListSheet
        visible={open}
        onClose={() => setOpen(false)}
        title="Community"
        options={choices.map(({ id, name, address }) => ({
          value: id,
          label: name,
          hint: address,
        }))}
        {...choice}
      />
    </>
  );
}
