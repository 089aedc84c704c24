import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { DeleteButton } from '@/components/controls/DeleteButton';
import { Screen } from '@/components/layout/Screen';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { describeSending } from '@/core/logic/letters/replyDate';
import { TEMPLATE_NAMES, type Message } from '@/core/models/Message';
import { deleteMessage } from '@/core/operations/messages/deleteMessage';
import { useNow, useServices } from '@/hooks/useRuntime';

import { useMessageEditor } from '../hooks/useMessageEditor';

import { DraftNotices } from './DraftNotices';
import { EditableLetter } from './EditableLetter';
import { LetterText } from './LetterText';

export function MessageEditor({ message }: { message: Message }): ReactNode {
  const services = useServices();
  const now = useNow();
  const { body, setBody, stored, ...act } = useMessageEditor(message);
  const sent = stored?.sentOn ? { sentOn: stored.sentOn, replyBy: stored.replyBy } : null;

  const actions = (
    <>
      {stored && (
        <DeleteButton
          thing="message"
          consequence={sent ? 'Next steps will no longer count it as sent.' : 'Its text is lost.'}
          leave={act.leave}
          remove={() => deleteMessage(services, stored)}
        />
      )}
      {!sent && <Button look="text" label="Save" onPress={act.save} />}
    </>
  );
  const footer = (
    <>
      {!sent && <Button look="outlined" label="Mark as sent" onPress={act.markSent} />}
      <Button look="outlined" label="Copy" onPress={act.copy} />
      <Button label="Share" onPress={act.share} />
    </>
  );

  return (
    <Screen title={TEMPLATE_NAMES[message.templateId]} actions={actions} footer={footer}>
      {sent ? (
        <>
          <Banner icon="send-check-outline" hue="teal" text={describeSending(sent, now)} />
          <Card>
            <LetterText body={body} />
          </Card>
        </>
      ) : (
        <>
          <DraftNotices message={message} isUntouched={!stored && body === message.body} />
          <EditableLetter body={body} onChange={setBody} />
        </>
      )}
    </Screen>
  );
}
