import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space, type IconName } from "@/src/theme";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { IconDisc } from "./IconDisc";
import { Notice } from "./Notice";
import { Overlay } from "./Overlay";
import { Scroller } from "./Scroller";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface Props {
  visible: boolean;
  title: string;
  /** One line of consequence. */
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  loading?: boolean;
  confirmDisabled?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: Props): ReactNode {
  const { visible, title, message, icon, danger, error, onCancel, children } = props;
  return (
    <Overlay visible={visible} onClose={onCancel} label={title} kind="dialog" maxWidth={420}>
      <Scroller tabIndex={undefined} contentContainerStyle={styles.body}>
        {icon && <IconDisc icon={icon} tone={danger ? "danger" : "info"} />}
        <Stack gap="sm">
          <Text variant="heading" heading={2}>
            {title}
          </Text>
          {!!message && <Text tone="soft">{message}</Text>}
        </Stack>
        {children}
        {!!error && <Notice tone="danger" message={error} />}
        <ButtonRow>
          <Button variant="outlined" label={props.cancelLabel ?? "Cancel"} onPress={onCancel} />
          <Button
            variant={danger ? "danger" : "filled"}
            label={props.confirmLabel}
            loading={props.loading}
            disabled={props.confirmDisabled}
            onPress={props.onConfirm}
          />
        </ButtonRow>
      </Scroller>
    </Overlay>
  );
}

const styles = StyleSheet.create({ body: { gap: space.lg, padding: 20 } });
