import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { QueryState, hasData } from '../../components/QueryState';
import { useSitter } from '../../hooks/sitters';
import { colours, space } from '../../styles/theme';
import { SitterSummary } from './SitterSummary';

/** The card of the selected `pin`. It shows `listedSitter` if the list has loaded them, or else their profile. */
export function PinCard({ pin, listedSitter, serviceType, onPress }) {
  const sitterQuery = useSitter(pin.id);
  if (!listedSitter && !hasData(sitterQuery))
    return (
      <Card style={[styles.card, styles.placeholder]}>
        <QueryState query={sitterQuery} />
      </Card>
    );
  return (
    <Card onPress={onPress} style={styles.card}>
      <SitterSummary
        sitter={listedSitter ?? sitterQuery.data}
        serviceType={serviceType}
        rateCents={pin.rateCents}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m, boxShadow: `0 4px 16px ${colours.halo}` },
  placeholder: { padding: 0 },
});
