import { createContext, type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';
import { io, type Socket } from 'socket.io-client';
import { useServices } from '@/platform/services';
import { queryClient, refetchProfile } from './queryClient';

const SocketContext = createContext<Socket | null>(null);

export function SocketProvider({ token, children }: { token: string; children: ReactNode }) {
  const { apiUrl } = useServices();
  const [socket] = useState(() =>
    io(apiUrl, { auth: { token }, transports: ['websocket'], autoConnect: false, forceNew: true }),
  );

  useEffect(() => {
    const refetchAll = () => void queryClient.invalidateQueries();
    socket.on('notification', refetchAll);
    socket.on('membership', refetchAll);
    socket.io.on('reconnect', refetchAll);
    // The server closes the socket of a revoked session; the refetch then gets 401 and signs out.
    socket.on('disconnect', (reason) => reason === 'io server disconnect' && refetchProfile());
    socket.connect();
    return () => {
      socket.io.off('reconnect', refetchAll);
      socket.off().disconnect();
    };
  }, [socket]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}

export function useSocket(): Socket {
  const socket = use(SocketContext);
  if (!socket) throw new Error('useSocket requires a SocketProvider');
  return socket;
}

/** Calls `listener` on each server `event`. Type its payload with the generated schema. */
export function useSocketEvent<Payload>(event: string, listener: (payload: Payload) => void): void {
  const socket = useSocket();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    const forwardEvent = (payload: Payload) => handleEvent(payload);
    socket.on(event, forwardEvent);
    return () => void socket.off(event, forwardEvent);
  }, [socket, event]);
}
