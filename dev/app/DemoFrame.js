import { Icon } from '@maplehound/app/src/components/Icon';
import { Tappable } from '@maplehound/app/src/components/Tappable';
import { Text } from '@maplehound/app/src/components/Text';
import { useNow } from '@maplehound/app/src/hooks/device';
import { layout } from '@maplehound/app/src/styles/layout';
import { colours, sizes, space } from '@maplehound/app/src/styles/theme';
import { toDeviceStamp } from '@maplehound/app/src/utils/localTime';
import { formatMoment } from '@maplehound/rules/format';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { DemoControls } from './DemoControls';

/** Adds a collapsible control bar below the app. It takes its own space, so it never covers the app. */
export function DemoFrame({ children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const now = useNow();
  return (
    <SafeAreaProvider>
      <View style={layout.fill}>{children}</View>
      <SafeAreaView role="complementary" edges={['bottom']} style={styles.bar}>
        <Tappable
          aria-label="Demo controls"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[layout.row, styles.toggle]}
        >
          <Text variant="label" colour={colours.onDark} style={layout.fill}>
            Demo controls
          </Text>
          <Text variant="quiet" colour={colours.stone}>
            {formatMoment(toDeviceStamp(now))}
          </Text>
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} colour={colours.onDark} />
        </Tappable>
        {isExpanded && <DemoControls />}
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.l, backgroundColor: colours.text },
  toggle: { minHeight: sizes.touch },
});
