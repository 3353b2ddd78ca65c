import { createStyles, EmptyState, sizes } from '@varanda/ui';
import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';
import { queryClient } from '@/data/queryClient';
import { tCommon } from '@/i18n/common';
import { getErrorText } from '@/i18n/errors';

/** Replaces the app after a render error. Retry drops cached data, which may have caused it. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  function restart() {
    queryClient.clear();
    void retry();
  }
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={getErrorText(error)}
        action={{ label: tCommon('retry'), onPress: restart }}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: sizes.screenMargin,
    backgroundColor: colors.background,
  },
}));
