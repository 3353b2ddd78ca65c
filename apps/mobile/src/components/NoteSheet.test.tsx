import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { queryClient } from '@/data/queryClient';
import { NoteSheet } from './NoteSheet';

function createSheet(mutation: object) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <QueryClientProvider client={queryClient}>
        <NoteSheet
          isOpen
          title="Decline"
          noteLabel="Reason"
          confirmLabel="Send"
          mutation={{ error: null, ...mutation }}
        />
      </QueryClientProvider>
    </SafeAreaInsetsContext>
  );
}

test.each([
  ['cleared after a success', { isSuccess: true }, ''],
  ['kept after a failure', { error: new Error('503') }, 'Closed for repairs'],
])('the note is %s', (_, mutation, expected) => {
  render(createSheet({}));
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Closed for repairs');

  screen.rerender(createSheet(mutation));

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(expected);
});
