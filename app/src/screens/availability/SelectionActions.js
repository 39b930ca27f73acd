import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';

/** The footer for a selected date range. `onSave(available)` starts `mutation`. */
export function SelectionActions({ title, detail, mutation, onSave, onClear }) {
  const getButtonProps = (available) => ({
    disabled: mutation.isPending,
    busy: mutation.isPending && mutation.variables.available === available,
    onPress: () => onSave(available),
    style: layout.fill,
  });
  return (
    <>
      <View style={layout.row}>
        <View aria-live="polite" style={layout.fill}>
          <Text variant="strong">{title}</Text>
          <Text variant="quiet">{detail}</Text>
        </View>
        <IconButton icon="close" label="Clear selection" disabled={mutation.isPending} onPress={onClear} />
      </View>
      {mutation.error && <Strip tone="bad">{mutation.error.message}</Strip>}
      <View style={layout.row}>
        <Button kind="outlined" label="Block" {...getButtonProps(false)} />
        <Button label="Open" {...getButtonProps(true)} />
      </View>
    </>
  );
}
