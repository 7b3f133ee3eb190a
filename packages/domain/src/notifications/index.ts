export * from './planNotifications';
export * from './setNotificationPref';
