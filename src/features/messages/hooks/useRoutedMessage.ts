import { useLocalSearchParams } from 'expo-router';

import type { Message } from '@/core/models/Message';
import { findMessage } from '@/core/operations/messages/findMessage';
import { useQuery } from '@/hooks/useQuery';

/** The saved message that the screen's address names: undefined while it loads, null if it is gone. */
export function useRoutedMessage(): Message | null | undefined {
  const { messageId = '' } = useLocalSearchParams<{ messageId?: string }>();
  return useQuery(findMessage, messageId);
}
