import type { ReactNode } from "react";
import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import { SettingRow, type SettingWords } from "./SettingRow";
import { Spinner } from "./Spinner";
import { Text } from "./Text";

interface Props extends SettingWords {
  onPress: () => void;
  value?: string;
  count?: number;
  danger?: boolean;
  loading?: boolean;
}

export function LinkRow({ value, count, loading, disabled, ...row }: Props): ReactNode {
  return (
    <SettingRow disabled={disabled || loading} {...row}>
      {!!value && (
        <Text tone="soft" numberOfLines={1} style={{ maxWidth: "40%" }}>
          {value}
        </Text>
      )}
      {!!count && <CountBadge count={count} tone="info" />}
      {loading ? <Spinner /> : <Icon name="chevron-right" tone="faint" />}
    </SettingRow>
  );
}
