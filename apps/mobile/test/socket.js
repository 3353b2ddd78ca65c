import { EventEmitter } from 'node:events';

const listeners = new EventEmitter();

/** Stands in for the Socket.IO client. `receive` plays an event from the server. */
export const fakeSocket = {
  connected: true,
  io: new EventEmitter(),
  connect: jest.fn(),
  disconnect: jest.fn(),
  timeout: () => fakeSocket,
  emitWithAck: jest.fn(async () => ({})),
  on: (event, listener) => listeners.on(event, listener),
  off(event, listener) {
    if (event) listeners.off(event, listener);
    else listeners.removeAllListeners();
    return fakeSocket;
  },
  receive: (event, payload) => listeners.emit(event, payload),
};
