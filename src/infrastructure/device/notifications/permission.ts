import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  type NotificationChannel,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission } from '@/core/interfaces/Notifications';

export const CHANNEL_ID = 'reminders';

/** Gives Android's channel as the user has set it. iOS has none. */
export async function ensureChannel(): Promise<NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
  });
}

export async function permission(): Promise<NotificationPermission> {
  const channel = await ensureChannel();
  if (channel?.importance === AndroidImportance.NONE) return 'denied';

  // Android 13 gives the status "denied" before it has ever asked, so the status is no guide.
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 shows its prompt only once a channel exists.
  await ensureChannel();
  const { granted } = await requestPermissionsAsync();
  return granted ? permission() : 'denied';
}
