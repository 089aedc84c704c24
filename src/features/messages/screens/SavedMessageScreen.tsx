import type { ReactNode } from 'react';

import { GoneScreen } from '@/components/layout/GoneScreen';

import { MessageEditor } from '../components/MessageEditor';
import { useRoutedMessage } from '../hooks/useRoutedMessage';

export function SavedMessageScreen(): ReactNode {
  const message = useRoutedMessage();
  if (message === null) return <GoneScreen thing="message" />;
  return message && <MessageEditor key={message.id} message={message} />;
}
