import { palettes } from '@varanda/ui';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import type { WatchPackage, WatchSnapshot } from '../../src/platform/watch';
import { readValue, subscribeToStorage, writeValue } from './storage';

const colors = palettes.dark;

function readWatchState() {
  return { snapshot: readValue('snapshot'), actions: readValue('actions') ?? [] };
}

function WatchButton(props: { label: string; isSecondary?: boolean; onPress: () => void }) {
  const { label, isSecondary, onPress } = props;
  return (
    <Pressable role="button" style={[styles.button, isSecondary && styles.muted]} onPress={onPress}>
      <Text style={[styles.title, !isSecondary && { color: colors.onPrimary }]}>{label}</Text>
    </Pressable>
  );
}

function WatchCard(props: { title: string; detail: string; children?: ReactNode }) {
  return (
    <View style={styles.card}>
      <Text style={styles.title}>{props.title}</Text>
      <Text style={styles.detail}>{props.detail}</Text>
      {props.children}
    </View>
  );
}

interface WatchSectionProps {
  title: string;
  emptyText: string;
  color: string;
  children: ReactNode[];
}

function WatchSection({ title, emptyText, color, children }: WatchSectionProps) {
  return (
    <>
      <Text role="heading" style={[styles.header, { color }]}>
        {title}
      </Text>
      {children.length > 0 ? (
        children
      ) : (
        <Text style={[styles.card, styles.detail]}>{emptyText}</Text>
      )}
    </>
  );
}

interface SnapshotListProps {
  snapshot: WatchSnapshot;
  waitingIds: string[];
  onSelect: (item: WatchPackage) => void;
}

function SnapshotList({ snapshot, waitingIds, onSelect }: SnapshotListProps) {
  const { labels } = snapshot;
  const now = Date.now();
  return (
    <ScrollView contentContainerStyle={styles.list}>
      <Text style={[styles.title, { color: colors.primary }]}>{snapshot.title}</Text>
      <WatchSection title={labels.notices} emptyText={labels.noNotices} color={colors.danger}>
        {snapshot.notices.map((notice) => (
          <WatchCard key={notice.id} {...notice}>
            <Text style={styles.text}>{notice.text}</Text>
          </WatchCard>
        ))}
      </WatchSection>
      <WatchSection title={labels.bookings} emptyText={labels.noBookings} color={colors.info}>
        {snapshot.bookings
          .filter(
            ({ visibleFromMs, visibleUntilMs }) => visibleFromMs <= now && now < visibleUntilMs,
          )
          .map((booking) => (
            <WatchCard key={booking.id} {...booking} />
          ))}
      </WatchSection>
      <WatchSection title={labels.packages} emptyText={labels.noPackages} color={colors.warning}>
        {snapshot.packages.map((item) => (
          <WatchCard key={item.id} {...item}>
            {item.code && <Text style={styles.code}>{item.code}</Text>}
            {waitingIds.includes(item.id) ? (
              <Text style={[styles.text, { color: colors.warning }]}>{labels.waiting}</Text>
            ) : (
              <>
                {item.warning && (
                  <Text style={[styles.text, { color: colors.danger }]}>{item.warning}</Text>
                )}
                <WatchButton label={labels.collect} onPress={() => onSelect(item)} />
              </>
            )}
          </WatchCard>
        ))}
      </WatchSection>
      <Text style={[styles.detail, styles.centered]}>{snapshot.syncedText}</Text>
    </ScrollView>
  );
}

/** Stands in for the watch apps, in a tab of its own. It reads only the published snapshot. */
export function WatchView() {
  const [{ snapshot, actions }, setState] = useState(readWatchState);
  const [selected, setSelected] = useState<WatchPackage | null>(null);

  useEffect(() => {
    const unsubscribe = subscribeToStorage(() => setState(readWatchState()));
    writeValue('isPaired', true);
    return unsubscribe;
  }, []);

  function collectPackage(userId: string, packageId: string) {
    writeValue('actions', [...readWatchState().actions, { id: randomUUID(), userId, packageId }]);
    setState(readWatchState());
    setSelected(null);
  }

  const hasContent = snapshot !== null && snapshot.message === null;
  const waitingIds = actions.map(({ packageId }) => packageId);
  return (
    <View style={styles.page}>
      <View testID="watch" style={styles.watch}>
        {hasContent ? (
          <SnapshotList snapshot={snapshot} waitingIds={waitingIds} onSelect={setSelected} />
        ) : (
          <View style={styles.overlay}>
            <Text role="heading" style={[styles.title, styles.centered]}>
              {snapshot?.message ?? 'Open Varanda on your phone.'}
            </Text>
          </View>
        )}
        {hasContent && selected && (
          <View role="dialog" style={styles.overlay}>
            <Text style={[styles.title, styles.centered]}>{snapshot.labels.confirmCollect}</Text>
            <Text style={[styles.detail, styles.centered]}>{selected.title}</Text>
            <WatchButton
              label={snapshot.labels.collect}
              onPress={() => collectPackage(snapshot.userId, selected.id)}
            />
            <WatchButton
              label={snapshot.labels.cancel}
              isSecondary
              onPress={() => setSelected(null)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.neutral,
  },
  // The 208 by 248 points of a 46 mm Apple Watch, inside its bezel.
  watch: {
    width: 228,
    height: 268,
    borderWidth: 10,
    borderRadius: 56,
    borderColor: colors.border,
    backgroundColor: colors.viewer,
    overflow: 'hidden',
  },
  list: { gap: 6, paddingHorizontal: 10, paddingVertical: 24 },
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    gap: 4,
    padding: 14,
    backgroundColor: colors.viewer,
  },
  card: { gap: 2, padding: 10, borderRadius: 14, backgroundColor: colors.surface },
  header: { marginTop: 6, fontSize: 13, fontWeight: '600' },
  title: { fontSize: 15, fontWeight: '700', color: colors.text },
  text: { fontSize: 13, color: colors.text },
  detail: { fontSize: 12, color: colors.textMuted },
  code: { fontSize: 20, fontWeight: '700', fontFamily: 'monospace', color: colors.text },
  centered: { textAlign: 'center' },
  button: {
    minHeight: 44,
    marginTop: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    backgroundColor: colors.primary,
  },
  muted: { backgroundColor: colors.neutralTint },
});
