import { Chip } from '@maplehound/app/src/components/Chip';
import { Text } from '@maplehound/app/src/components/Text';
import { useStore } from '@maplehound/app/src/hooks/useStore';
import { layout } from '@maplehound/app/src/styles/layout';
import { colours, space } from '@maplehound/app/src/styles/theme';
import { DAY, HOUR, MINUTE } from '@maplehound/rules/time';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { simulationStartedAt } from './simulatedLocation';
import { useDemoActions } from './useDemoActions';

const CLOCK_STEPS = { '+15 min': 15 * MINUTE, '+1 h': HOUR, '+1 day': DAY, '+1 week': 7 * DAY };

const Group = ({ title, children }) => (
  <View style={[layout.tightStack, layout.shrink]}>
    <Text variant="caption" colour={colours.stone}>
      {title}
    </Text>
    <View style={layout.wrap}>{children}</View>
  </View>
);

export function DemoControls() {
  const actions = useDemoActions();
  const isSimulating = useStore(simulationStartedAt) > 0;
  const [statusMessage, setStatusMessage] = useState();

  function runAction(action) {
    setStatusMessage('Working…');
    action().then(setStatusMessage, (error) => setStatusMessage(error.message));
  }

  const renderButton = (label, action) => (
    <Chip key={label} role="button" label={label} onPress={() => runAction(action)} />
  );

  return (
    <View style={styles.panel}>
      <Group title="Sign in as">
        {renderButton('Owner', () => actions.signIn('owner'))}
        {renderButton('Sitter', () => actions.signIn('sitter'))}
        {renderButton('Walker', () => actions.signIn('walker'))}
        {renderButton('Care agent', actions.openCareTool)}
      </Group>
      <Group title="Move the clock">
        {Object.entries(CLOCK_STEPS).map(([label, durationMs]) =>
          renderButton(label, () => actions.advanceClock(durationMs)),
        )}
      </Group>
      <Group title="Stand-ins">
        {renderButton('Open the inbox', actions.openInbox)}
        {renderButton('Fail the next hold', actions.failNextHold)}
        {renderButton('Play a demo walk', actions.playDemoWalk)}
        <Chip
          role="checkbox"
          label="Simulate location"
          selected={isSimulating}
          onPress={() => runAction(actions.toggleLocationSimulation)}
        />
      </Group>
      {statusMessage && (
        <Text role="status" variant="quiet" colour={colours.onDark} style={styles.status}>
          {statusMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xl,
    rowGap: space.s,
    paddingBottom: space.m,
  },
  status: { width: '100%' },
});
