import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

/** Returns the debounced search text, and the `onChangeText` of an uncontrolled `SearchField`. */
export function useSearch(): [search: string, onChangeText: (text: string) => void] {
  const [search, setSearch] = useState('');
  const [debouncer] = useState(() => {
    let timer: ReturnType<typeof setTimeout>;
    const cancel = () => clearTimeout(timer);
    const schedule = (text: string) => {
      cancel();
      timer = setTimeout(() => setSearch(text.trim()), DEBOUNCE_MS);
    };
    return { cancel, schedule };
  });
  useEffect(() => debouncer.cancel, [debouncer]);
  return [search, debouncer.schedule];
}
