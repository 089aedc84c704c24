import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { GoneScreen } from '@/components/layout/GoneScreen';
import { dayOf } from '@/core/logic/dates/days';
import { draftMessage } from '@/core/logic/letters/draftMessage';
import { messageSchema, type TemplateId } from '@/core/models/Message';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useLocale } from '@/hooks/useLocale';
import { useNow, useServices } from '@/hooks/useRuntime';

import { MessageEditor } from '../components/MessageEditor';

function Draft({ templateId }: { templateId: TemplateId }): ReactNode {
  const [id] = useState(useServices().device.crypto.randomId);
  const facts = { ...useCurrentCase(), today: dayOf(useNow()), localeTag: useLocale().tag };
  return <MessageEditor message={draftMessage(id, templateId, facts)} />;
}

export function NewMessageScreen(): ReactNode {
  const templateId = messageSchema.shape.templateId.safeParse(
    useLocalSearchParams().templateId,
  ).data;
  return templateId ? <Draft templateId={templateId} /> : <GoneScreen thing="letter" />;
}
