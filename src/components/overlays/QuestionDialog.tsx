import type { ReactNode } from 'react';

import { useUi } from '@/hooks/useRuntime';

import { Button } from '../controls/Button';
import { Text } from '../ui/Text';

import { Dialog } from './Dialog';

/** Shows the question that is being asked, whichever screen asked it. */
export function QuestionDialog(): ReactNode {
  const question = useUi((state) => state.question);
  if (!question) return null;

  const { title, message, yes, no = 'Cancel', isDestructive, answer } = question;
  const buttons = (
    <>
      {no && <Button look="text" ink="muted" label={no} onPress={() => answer('no')} />}
      <Button
        look="text"
        ink={isDestructive ? 'red' : 'accent'}
        label={yes}
        onPress={() => answer('yes')}
      />
    </>
  );
  return (
    <Dialog title={title} buttons={buttons} onDismiss={() => answer('dismissed')}>
      <Text ink="muted">{message}</Text>
    </Dialog>
  );
}
