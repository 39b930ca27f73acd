import { AppState } from 'react-native';

/** Sends a client event as `userId`, over the socket if possible. Resolves to the server's acknowledgement. */
export function sendClientEvent({ userId, http, socket }, eventName, payload) {
  // In the background Android pauses JavaScript timers, so a socket acknowledgement would never time out.
  if (AppState.currentState === 'active' && socket.isConnectedAs(userId))
    return socket.sendEvent(eventName, payload);
  return http.post(`/events/${eventName}`, payload, { asUserId: userId });
}
