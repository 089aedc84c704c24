import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { GoneScreen } from '@/components/layout/GoneScreen';
import { messageSchema, type TemplateId } from '@/core/models/Message';
import { draftMessage } from '@/core/operations/messages/draftMessage';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useRuntime';

import { MessageEditor } from '../components/MessageEditor';

function Draft({ templateId }: { templateId: TemplateId }): ReactNode {
  const [id] = useState(useServices().device.crypto.randomId);
  const draft = useQuery(draftMessage, id, useCurrentCase().claim.id, templateId);
  return draft && <MessageEditor message={draft} />;
}

export function NewMessageScreen(): ReactNode {
  const templateId = messageSchema.shape.templateId.safeParse(
    useLocalSearchParams().templateId,
  ).data;
  return templateId ? <Draft templateId={templateId} /> : <GoneScreen thing="letter" />;
}
