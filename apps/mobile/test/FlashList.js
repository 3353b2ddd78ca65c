import { FlatList } from 'react-native';

// Longer than any test, so that no batch of rows is rendered from a timer outside `act`.
const BATCH_PERIOD_MS = 600_000;

/** Stands in for FlashList, which measures no room for its rows because Jest has no layout. */
export function FlashList(props) {
  return (
    <FlatList initialNumToRender={50} updateCellsBatchingPeriod={BATCH_PERIOD_MS} {...props} />
  );
}
