import { router } from 'expo-router';
import { useAccount } from '@/session/AccountProvider';
import { ScreenFrame, type ScreenProps } from './Screen';

/** Header props of a home tab: a large title under the condo's name, which opens the switcher. */
export function useTabHeader(title: string) {
  const { condo } = useAccount();
  const eyebrow = condo && { label: condo.name, onPress: () => router.push('/condos') };
  return { title, isTab: true, eyebrow };
}

/** The `ScreenFrame` of a home tab. */
export function TabFrame(props: ScreenProps) {
  return <ScreenFrame {...props} {...useTabHeader(props.title)} />;
}
