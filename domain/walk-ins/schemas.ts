import { fields, id } from "@/domain/common/fields";
import { plateField, purposeField, visitorNameField } from "@/domain/passes/schemas";

export const walkInSchema = fields({
  hostUserId: id().required("Choose the resident to visit"),
  visitorName: visitorNameField,
  purpose: purposeField,
  vehiclePlate: plateField,
});
