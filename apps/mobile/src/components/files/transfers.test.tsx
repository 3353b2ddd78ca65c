import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/data/queryClient';
import { ServicesContext } from '@/platform/services';
import { useShareFile } from './transfers';

function Providers({ children }) {
  return (
    <ServicesContext value={{ files: { shareFile: async () => {} } }}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

test('sharing a file offline fails with the offline code', async () => {
  onlineManager.setOnline(false);
  const { result } = renderHook(useShareFile, { wrapper: Providers });

  act(() => result.current.mutate({ path: '/me/export.zip', fileName: 'export.zip' }));

  await waitFor(() => expect(result.current.error).toMatchObject({ code: 'offline' }));
});
