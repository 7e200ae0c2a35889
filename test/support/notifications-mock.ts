// Stands in for expo-notifications, with permission granted and the pending requests in memory.
const pendingRequests = new Map();

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const scheduleNotificationAsync = jest.fn(async (request) => {
  pendingRequests.set(request.identifier, request);
});
export const getAllScheduledNotificationsAsync = async () => [...pendingRequests.values()];
export const cancelScheduledNotificationAsync = async (id) => pendingRequests.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => pendingRequests.clear();

export const getPermissionsAsync = async () => ({ granted: true });
export const addNotificationResponseReceivedListener = () => ({ remove: jest.fn() });
export const registerTaskAsync = async () => null;
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const setNotificationCategoryAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
