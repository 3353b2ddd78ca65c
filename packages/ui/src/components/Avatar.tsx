import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';
import type { Tone } from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES: Tone[] = ['warning', 'info', 'success', 'primary'];

export interface AvatarProps {
  name: string;
  source?: ImageSource;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const firstAndLast = words.length > 1 ? [words[0], words.at(-1)] : words;
  return firstAndLast.map((word = '') => [...word][0]?.toUpperCase() ?? '').join('');
}

function getTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[checksum % TONES.length] ?? 'primary';
}

export function Avatar({ name, source, size = 40 }: AvatarProps) {
  const initials = getInitials(name);
  const tone = getTone(name);
  const backgroundColor = useColors()[`${tone}Tint`];
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor };
  const lettering = { fontSize: size * 0.35, lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      {initials ? (
        <Text variant="label" color={tone} allowFontScaling={false} style={lettering}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color={tone} />
      )}
      {source && <Image source={source} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
