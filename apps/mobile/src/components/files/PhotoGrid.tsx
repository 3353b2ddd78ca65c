import type { Photo } from '@varanda/api';
import { createStyles, radius, Touchable } from '@varanda/ui';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { tCommon } from '@/i18n/common';
import { PhotoViewer } from './PhotoViewer';
import { getThumbnailSource } from './sources';

/** One to four thumbnails that open the full-screen viewer. */
export function PhotoGrid({ photos }: { photos: Photo[] }) {
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;

  const cells = photos.map((photo, index) => (
    <Touchable
      key={photo.id}
      aria-label={tCommon('photo', { number: index + 1 })}
      style={styles.cell}
      onPress={() => setOpenIndex(index)}
    >
      <Image
        source={getThumbnailSource(photo)}
        recyclingKey={photo.id}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  ));
  const leftCount = Math.max(1, Math.floor(cells.length / 2));
  return (
    <View style={styles.grid}>
      <View style={styles.column}>{cells.slice(0, leftCount)}</View>
      {cells.length > 1 && <View style={styles.column}>{cells.slice(leftCount)}</View>}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    gap: 3,
    aspectRatio: 3 / 2,
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  column: { flex: 1, gap: 3 },
  cell: { flex: 1, backgroundColor: colors.neutralTint },
}));
