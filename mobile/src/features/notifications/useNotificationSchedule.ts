export function useNotificationSchedule(): void {}
