import { useColors } from '@varanda/ui';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { LocationMapProps } from '../services';

const BRAZIL_REGION = { latitude: -15, longitude: -51, latitudeDelta: 38, longitudeDelta: 38 };
const STREET_SPAN = { latitudeDelta: 0.002, longitudeDelta: 0.002 };

export function NativeLocationMap({ label, pin, center, onPick }: LocationMapProps) {
  const colors = useColors();
  const focus = pin ?? center;
  const isInteractive = Boolean(onPick);
  return (
    <MapView
      // MapView ignores `aria-label`.
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={focus ? { ...focus, ...STREET_SPAN } : BRAZIL_REGION}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={(event) => onPick?.(event.nativeEvent.coordinate)}
    >
      {pin && <Marker coordinate={pin} pinColor={colors.primary} />}
    </MapView>
  );
}
