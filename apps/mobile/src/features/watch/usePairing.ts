import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/platform/services';

export function usePairing() {
  const { watch } = useServices();
  return useQuery({
    queryKey: ['watchPairing'],
    queryFn: async () => (watch ? watch.getPairing() : ('unsupported' as const)),
    staleTime: 0,
    networkMode: 'always',
  });
}
