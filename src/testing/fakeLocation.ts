/** Replaces expo-location. The permission is denied until a test calls `setLocation()`. */
export const Accuracy = { Balanced: 3 };
export const PermissionStatus = { GRANTED: 'granted', UNDETERMINED: 'undetermined' };

let state = { permission: 'denied', answer: 'denied' };

/** `answer` is the permission after the system's dialog. Without `position`, locating fails. */
export function setLocation({ permission = 'denied', answer = permission, position } = {}) {
  state = { permission, answer, position };
}

export async function getForegroundPermissionsAsync() {
  return { status: state.permission };
}

export async function requestForegroundPermissionsAsync() {
  state.permission = state.answer;
  return { status: state.permission };
}

export async function getLastKnownPositionAsync() {
  return null;
}

export async function getCurrentPositionAsync() {
  if (!state.position) {
    throw new Error('Location services are disabled.');
  }
  return { coords: { latitude: state.position.lat, longitude: state.position.lon } };
}
