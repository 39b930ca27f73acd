import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Lightbox } from '../../components/Lightbox';
import { Photo } from '../../components/Photo';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useIsWide } from '../../hooks/device';
import { layout } from '../../styles/layout';
import { colours, radii, sizes, space } from '../../styles/theme';

/** Pages through `photos` by swipe or arrow. Pressing one opens it at full screen. */
export function PhotoGallery({ photos }) {
  const isWide = useIsWide();
  const scrollRef = useRef(null);
  const [width, setWidth] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(0);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const getLabel = (index) => `Photo ${index + 1} of ${photos.length}`;

  function handleLayout({ nativeEvent }) {
    // A covered screen has width 0 in a browser.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  function handleScroll({ nativeEvent }) {
    const index = Math.round(nativeEvent.contentOffset.x / width);
    if (photos[index]) setCurrentIndex(index);
  }

  const renderArrow = (icon, label, targetIndex, style) =>
    photos[targetIndex] && (
      <IconButton
        icon={icon}
        label={label}
        colour={colours.onDark}
        backgroundColor={colours.scrim}
        onPress={() => scrollRef.current.scrollTo({ x: targetIndex * width })}
        style={[styles.arrow, style]}
      />
    );

  return (
    <View onLayout={handleLayout} style={[styles.gallery, isWide && styles.wide]}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {photos.map((photo, index) => (
          <Tappable
            key={photo.id}
            aria-label={getLabel(index)}
            onPress={() => setIsEnlarged(true)}
            style={[styles.page, { width }]}
          >
            {/* Only the visible photo and its neighbours are downloaded. */}
            {Math.abs(index - currentIndex) <= 1 && <Photo photo={photo} full style={layout.fill} />}
          </Tappable>
        ))}
      </ScrollView>
      {renderArrow('chevron-left', 'Previous photo', currentIndex - 1, styles.previous)}
      {renderArrow('chevron-right', 'Next photo', currentIndex + 1, styles.next)}
      <View aria-hidden style={styles.counter}>
        <Text variant="label" colour={colours.onDark}>
          {currentIndex + 1} / {photos.length}
        </Text>
      </View>
      {isEnlarged && (
        <Lightbox
          photo={photos[currentIndex]}
          label={getLabel(currentIndex)}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { aspectRatio: 16 / 9, backgroundColor: colours.stone },
  wide: { aspectRatio: 2.4 },
  page: { height: '100%' },
  arrow: { position: 'absolute', top: '50%', marginTop: -sizes.touch / 2 },
  previous: { left: space.m },
  next: { right: space.m },
  counter: {
    position: 'absolute',
    right: space.m,
    bottom: space.s,
    paddingVertical: 2,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colours.text,
  },
});
