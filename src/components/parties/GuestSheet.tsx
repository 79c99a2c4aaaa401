import type { ReactNode } from "react";
import type { ListedGuest } from "@/domain/parties/guest-list";
import { visitorSchema } from "@/domain/passes/schemas";
import { FormFooter } from "@/src/components/form/FormFooter";
import { TextField } from "@/src/components/form/TextField";
import { PhoneAndPlate } from "@/src/components/passes/PhoneAndPlate";
import { Sheet } from "@/src/components/Sheet";
import { useAppForm } from "@/src/hooks/form";

interface Props {
  /** None for a new one. */
  guest?: ListedGuest;
  country: string | null;
  onSave: (guest: ListedGuest) => void;
  onClose: () => void;
}

export function GuestSheet({ guest, country, onSave, onClose }: Props): ReactNode {
  const { control, submit } = useAppForm({
    schema: visitorSchema,
    defaultValues: guest ?? { name: "", phone: "", vehiclePlate: "" },
    context: { country },
    askBeforeDiscard: false,
  });
  const save = submit(({ name, phone, vehiclePlate }) => {
    onSave({ name, phone: phone ?? "", vehiclePlate: vehiclePlate ?? "" });
    onClose();
  });
  return (
    <Sheet
      visible
      title={guest ? "Edit guest" : "Add guest"}
      onClose={onClose}
      footer={<FormFooter submitLabel="Done" onSubmit={save} onCancel={onClose} />}
    >
      <TextField control={control} name="name" kind="name" label="Name" autoFocus onSubmit={save} />
      <PhoneAndPlate control={control} phone="phone" plate="vehiclePlate" />
    </Sheet>
  );
}
