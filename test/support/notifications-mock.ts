// Stands in for expo-notifications and the system behind it.
import { Platform } from 'react-native';

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const pendingRequests = new Map();
/** The pending requests that the system will deliver. Android stores the two separately. */
const alarmIds = new Set();
const channelIds = new Set();

function showRequest(request) {
  if (notificationSystem.isGranted) notificationSystem.shownRequests.push(request);
}

export const notificationSystem = {
  isGranted: true,
  shownRequests: [],

  reset() {
    [pendingRequests, alarmIds, channelIds].forEach((collection) => collection.clear());
    Object.assign(notificationSystem, { isGranted: true, shownRequests: [] });
  },

  /** Acts as Android does when it stops the app or shuts down. The requests stay stored. */
  clearAlarms: () => alarmIds.clear(),

  fireAlarms(now) {
    for (const [id, request] of pendingRequests) {
      if (!alarmIds.has(id) || request.trigger.date > now) continue;
      pendingRequests.delete(id);
      showRequest(request);
    }
  },

  /** Acts as `AlertReceiver` does on Android. */
  completeBoot(now) {
    for (const [id, { content }] of pendingRequests) {
      alarmIds.add(id);
      if (now >= content.data.expiresAt) content.body = content.data.expiredBody;
    }
    notificationSystem.fireAlarms(now);
  },
};

export const scheduleNotificationAsync = jest.fn(async (request) => {
  if (request.trigger.date === undefined) return showRequest(request);
  pendingRequests.set(request.identifier, request);
  alarmIds.add(request.identifier);
});
export const getAllScheduledNotificationsAsync = async () => [...pendingRequests.values()];
export const cancelScheduledNotificationAsync = async (id) => pendingRequests.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => pendingRequests.clear();

/** Before its first prompt, Android 13 reports `denied` where iOS reports `undetermined`. */
export async function getPermissionsAsync() {
  const { isGranted } = notificationSystem;
  const initialStatus = Platform.OS === 'android' ? 'denied' : 'undetermined';
  return { granted: isGranted, status: isGranted ? 'granted' : initialStatus, canAskAgain: true };
}

/** The user accepts the prompt, which Android shows only to an app that has a channel. */
export const requestPermissionsAsync = jest.fn(async () => {
  notificationSystem.isGranted ||= Platform.OS === 'ios' || channelIds.size > 0;
  return getPermissionsAsync();
});

export const setNotificationChannelAsync = jest.fn(async (id) => channelIds.add(id));
export const addNotificationResponseReceivedListener = () => ({ remove: jest.fn() });
export const registerTaskAsync = async () => null;
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const setNotificationCategoryAsync = jest.fn();
export const setNotificationHandler = jest.fn();
