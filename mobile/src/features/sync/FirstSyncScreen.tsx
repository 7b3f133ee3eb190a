export function FirstSyncScreen() {
  return null;
}
