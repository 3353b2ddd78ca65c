import { Column, SegmentedControl, sizes, spacing } from '@varanda/ui';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenFrame } from '@/components/Screen';
import { Directory } from './Directory';
import { t, tQuote } from './messages';
import { QuoteList } from './QuoteList';

const SEGMENTS = [
  { value: 'directory', label: t('directory') },
  { value: 'quotes', label: tQuote('myQuotes') },
];

export function ProvidersScreen() {
  const [segment, setSegment] = useState('directory');
  return (
    <ScreenFrame title={t('providers')}>
      <Column style={styles.segments}>
        <SegmentedControl options={SEGMENTS} value={segment} onChange={setSegment} />
      </Column>
      {segment === 'directory' ? (
        <Directory />
      ) : (
        <QuoteList
          party="requester"
          emptyText={tQuote('noQuotesRequester')}
          emptyAction={{ label: tQuote('findProviders'), onPress: () => setSegment('directory') }}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
