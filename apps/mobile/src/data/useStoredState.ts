import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

/** State that survives a restart, until sign-out. `isLoaded` is false while it is being read. */
export function useStoredState<Value>(
  key: string,
  initialValue: Value,
): [value: Value, setValue: (value: Value) => void, isLoaded: boolean] {
  const [state, setState] = useState<{ key: string; value: Value | null }>();

  useEffect(() => {
    void AsyncStorage.getItem(key).then((json) =>
      setState({ key, value: JSON.parse(json ?? 'null') }),
    );
  }, [key]);

  const setValue = useCallback(
    (value: Value) => {
      setState({ key, value });
      void AsyncStorage.setItem(key, JSON.stringify(value));
    },
    [key],
  );

  const isLoaded = state?.key === key;
  return [(isLoaded ? state.value : null) ?? initialValue, setValue, isLoaded];
}
