import type { ReactNode } from "react";
import { displayCode } from "@/domain/common/codes";
import { Qr } from "@/src/components/Qr";
import { Stack } from "@/src/components/Stack";
import { Text } from "@/src/components/Text";

/** The QR, and beneath it the code to read out or type. */
export function TicketCode({ code }: { code: string }): ReactNode {
  return (
    <Stack gap="sm">
      <Qr value={code} label="QR code of this pass" />
      <Text variant="codeLarge" center selectable maxFontSizeMultiplier={1.4}>
        {displayCode(code)}
      </Text>
    </Stack>
  );
}
