// In a browser the rows of a covered screen measure 0, so FlatList would unmount them and lose the scroll offset.
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';

const END_THRESHOLD_PX = 1000;

export function InfiniteList({
  data,
  keyExtractor = ({ id }) => id,
  renderRow,
  header,
  empty,
  footer,
  onEndReached,
  ...props
}) {
  const sentinelRef = useRef(null);
  const onEndReachedRef = useRef(null);
  useEffect(() => {
    onEndReachedRef.current = onEndReached;
  });

  // A new observer reports at once, so pages keep loading until they fill the window.
  useEffect(() => {
    const observer = new IntersectionObserver((entries) => {
      if (entries.at(-1).isIntersecting) onEndReachedRef.current();
    });
    observer.observe(sentinelRef.current);
    return () => observer.disconnect();
  }, [data.length]);

  return (
    <ScrollView tabIndex={0} {...props}>
      {header && <View style={layout.stack}>{header}</View>}
      {data.length === 0 && empty}
      {data.map((item, index) => (
        <View key={keyExtractor(item)}>{renderRow(item, index)}</View>
      ))}
      {footer}
      <View ref={sentinelRef} style={styles.sentinel} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sentinel: {
    position: 'absolute',
    bottom: 0,
    width: 1,
    height: END_THRESHOLD_PX,
    pointerEvents: 'none',
  },
});
