import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/ui/Banner';
import type { Message } from '@/core/models/Message';
import { isDraftOutdated } from '@/core/operations/messages/isDraftOutdated';
import { NoSenderBanner } from '@/features/settings/components/NoSenderBanner';
import { useQuery } from '@/hooks/useQuery';
import { routes } from '@/navigation/routes';

interface Props {
  message: Message;
  /** Only a letter that is neither edited nor saved takes up a change to the user's details. */
  isUntouched: boolean;
}

export function DraftNotices({ message, isUntouched }: Props): ReactNode {
  const isOutdated = useQuery(isDraftOutdated, message.id);
  if (isUntouched) return <NoSenderBanner text="It is not signed with your name." />;
  if (!isOutdated) return null;

  return (
    <Banner icon="update" hue="amber" text="Its reply date or its sums are out of date.">
      <Button
        look="text"
        ink="amber"
        label="Write it again"
        onPress={() => router.replace(routes.newMessage(message.caseId, message.templateId))}
      />
    </Banner>
  );
}
