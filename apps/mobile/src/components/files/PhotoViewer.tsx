import type { Photo } from '@varanda/api';
import { createStyles, IconButton, Row, sizes, Text } from '@varanda/ui';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tCommon } from '@/i18n/common';
import { defineMessages } from '@/i18n/messages';
import { getFullSource, getThumbnailSource } from './sources';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 70;

const t = defineMessages({
  previous: ['Previous photo', 'Foto anterior'],
  next: ['Next photo', 'Próxima foto'],
});

interface ZoomablePhotoProps {
  photo: Photo;
  label: string;
  onSwipe: (step: number) => void;
}

/** Pinch or double-tap zooms. A drag pans while zoomed in, and otherwise changes photo. */
function ZoomablePhoto({ photo, label, onSwipe }: ZoomablePhotoProps) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function zoomTo(value: number) {
    scale.set(withTiming(value));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX }) => {
      if (scale.get() > 1) return;
      zoomTo(1);
      if (Math.abs(translationX) > SWIPE_DISTANCE) onSwipe(-Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onEnd(() => zoomTo(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View style={[StyleSheet.absoluteFill, transform]}>
        <Image
          source={getFullSource(photo)}
          placeholder={getThumbnailSource(photo)}
          placeholderContentFit="contain"
          contentFit="contain"
          alt={label}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </GestureDetector>
  );
}

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const movePhoto = (step: number) => setIndex(clamp(index + step, 0, photos.length - 1));
  return (
    <Modal
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={[
          styles.viewer,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingHorizontal: Math.max(insets.left, insets.right),
          },
        ]}
      >
        {photo && (
          <ZoomablePhoto
            key={photo.id}
            photo={photo}
            label={tCommon('photo', { number: index + 1 })}
            onSwipe={movePhoto}
          />
        )}
        <Row justify="flex-end" style={styles.bar}>
          <IconButton icon="close" label={tCommon('close')} onPress={onClose} />
        </Row>
        {photos.length > 1 && (
          <Row justify="space-between" style={styles.bar}>
            <IconButton
              icon="chevron-back"
              label={t('previous')}
              disabled={index === 0}
              onPress={() => movePhoto(-1)}
            />
            <Text aria-live="polite" variant="label" color="onSummary">
              {`${index + 1} / ${photos.length}`}
            </Text>
            <IconButton
              icon="chevron-forward"
              label={t('next')}
              disabled={index === photos.length - 1}
              onPress={() => movePhoto(1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  viewer: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.viewer },
  bar: { padding: sizes.screenMargin },
}));
