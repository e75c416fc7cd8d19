import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

let listeners = new EventEmitter();

/** The socket that `io()` returns in tests. It stays disconnected until `acceptSocket()`. */
export const fakeSocket = {
  active: true,
  connected: false,
  on: (event, listener) => listeners.on(event, listener),
  off: (event, listener) => listeners.off(event, listener),
  connect: jest.fn(),
  disconnect: jest.fn(),
};

export const io = jest.fn(() => {
  listeners = new EventEmitter();
  return Object.assign(fakeSocket, { active: true, connected: false });
});

export function emitServerEvent(event, data) {
  return act(async () => {
    listeners.emit(event, data);
  });
}

export function acceptSocket() {
  Object.assign(fakeSocket, { active: true, connected: true });
  return emitServerEvent('connect');
}

/** `errorBody` is the API error with which the server refuses the handshake. */
export function refuseSocket(errorBody) {
  Object.assign(fakeSocket, { active: false, connected: false });
  return emitServerEvent('connect_error', { data: errorBody });
}

export function disconnectSocket(reason = 'transport close') {
  Object.assign(fakeSocket, { active: reason !== 'io server disconnect', connected: false });
  return emitServerEvent('disconnect', reason);
}
