export function SidebarSyncStatus() {
  return null;
}
