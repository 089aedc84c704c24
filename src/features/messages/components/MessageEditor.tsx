import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { DeleteButton } from '@/components/controls/DeleteButton';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { describeSending } from '@/core/logic/letters/replyDate';
import { TEMPLATE_NAMES, type Message } from '@/core/models/Message';
import { deleteMessage } from '@/core/operations/messages/deleteMessage';
import { useNow, useServices } from '@/hooks/useRuntime';

import { useMessageEditor } from '../hooks/useMessageEditor';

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
      <Button look="outlined" icon="content-copy" label="Copy" onPress={act.copy} />
      <Button icon="share-variant-outline" label="Share" onPress={act.share} />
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
          <EditableLetter body={body} onChange={setBody} />
          <Card isFlush>
            <Row
              isStrong
              aria-label="Mark as sent"
              title="Mark as sent"
              ink="accent"
              detail="Do this once it has gone, to follow its reply date."
              leading={<Icon name="send-check-outline" ink="accent" />}
              onPress={act.markSent}
            />
          </Card>
        </>
      )}
    </Screen>
  );
}
