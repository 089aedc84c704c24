import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/rows/Row';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { TEMPLATE_NAMES, type Message } from '@/core/models/Message';
import { useNow } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';

import { messageFacts } from '../messageFacts';

export function MessageCard({ message }: { message: Message }): ReactNode {
  const { id, caseId, templateId, sentOn } = message;
  const now = useNow();

  return (
    <Card isFlush>
      <Row
        isStrong
        title={TEMPLATE_NAMES[templateId]}
        detail={messageFacts(message, now)}
        leading={<IconTile icon={sentOn ? 'send-outline' : 'email-outline'} hue="teal" />}
        trailing={!sentOn && <Pill label="Draft" hue="grey" />}
        onPress={() => router.navigate(routes.message(caseId, id))}
      />
    </Card>
  );
}
