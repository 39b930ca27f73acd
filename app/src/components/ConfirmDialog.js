import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { layout } from '../styles/layout';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Strip } from './Strip';
import { Text } from './Text';

/** Rendered by DialogHost. Open it with `useShowDialog`. */
export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel = 'Go back',
  danger,
  onConfirm,
  onClose,
}) {
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      await onConfirm();
      onClose();
    },
  });

  function closeUnlessPending() {
    if (!isPending) onClose();
  }

  const buttons = (
    <View style={layout.row}>
      <Button
        kind="outlined"
        label={cancelLabel}
        disabled={isPending}
        onPress={onClose}
        style={layout.fill}
      />
      <Button label={confirmLabel} danger={danger} busy={isPending} onPress={mutate} style={layout.fill} />
    </View>
  );
  return (
    <Sheet floating title={title} onClose={closeUnlessPending} footer={buttons}>
      <Text>{body}</Text>
      {error && <Strip tone="bad">{error.message}</Strip>}
    </Sheet>
  );
}
