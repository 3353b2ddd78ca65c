import { useGetChargeBalance, useGetOverview, useListMyWaitingPackages } from '@varanda/api';
import {
  Icon,
  type IconName,
  radius,
  sizes,
  spacing,
  Text,
  type Tone,
  Touchable,
  useColors,
} from '@varanda/ui';
import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { formatDate, formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

interface Reminder {
  label: string;
  route: string;
  icon: IconName;
  tone: Tone;
}

function useReminders(): Reminder[] {
  const { id, isManager } = useCondo();
  const balance = useGetChargeBalance(id).data;
  const [firstPackage, ...otherPackages] = useListMyWaitingPackages(id).data?.items ?? [];
  const overview = useGetOverview(id, { query: { enabled: isManager } }).data;
  const reminders: Reminder[] = [];

  if (balance?.overdueCents) {
    const label = t('feeOverdue', { amount: formatMoney(balance.overdueCents) });
    reminders.push({
      label,
      route: '/finance?segment=charges',
      icon: 'alert-circle',
      tone: 'danger',
    });
  } else if (balance?.nextCharge) {
    const { amountCents, dueDate, id: chargeId } = balance.nextCharge;
    const label = t('feeDue', {
      amount: formatMoney(amountCents),
      date: formatDate(dueDate, 'day'),
    });
    reminders.push({ label, route: `/charges/${chargeId}`, icon: 'wallet', tone: 'info' });
  }
  if (firstPackage) {
    reminders.push({
      label: t('packagesWaiting', { count: otherPackages.length + 1 }),
      route: otherPackages.length > 0 ? '/packages?segment=mine' : `/packages/${firstPackage.id}`,
      icon: 'cube',
      tone: 'warning',
    });
  }
  if (isManager && overview?.tasks.length) {
    const label = t('tasksWaiting', { count: overview.tasks.length });
    reminders.unshift({ label, route: '/overview', icon: 'today', tone: 'success' });
  }
  return reminders;
}

/** What needs this user now, in one line so that a pinned notice stays on the first screen. */
export function AttentionStrip() {
  const colors = useColors();
  const reminders = useReminders();
  if (reminders.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {reminders.map(({ label, route, icon, tone }) => (
        <Touchable
          key={route}
          style={[styles.reminder, { backgroundColor: colors[`${tone}Tint`] }]}
          onPress={() => router.navigate(route)}
        >
          <Icon name={icon} size={16} color={tone} />
          <Text variant="captionBold" color={tone}>
            {label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -sizes.screenMargin },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
  reminder: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.input,
  },
});
