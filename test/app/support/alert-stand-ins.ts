export function alertStandIns() {
  return { parts: { notifications: {} } };
}
