import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/ui/Banner';
import { isOutdated } from '@/core/logic/letters/isOutdated';
import type { Message } from '@/core/models/Message';
import { NoSenderBanner } from '@/features/settings/components/NoSenderBanner';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useMoney } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';

interface Props {
  message: Message;
  /** Only a letter that is neither edited nor saved takes up a change to the user's details. */
  isUntouched: boolean;
}

export function DraftNotices({ message, isUntouched }: Props): ReactNode {
  const { claim, balance } = useCurrentCase();
  const money = useMoney(claim.currency);
  const now = useNow();
  if (isUntouched) return <NoSenderBanner text="It is not signed with your name." />;
  if (!isOutdated(message, balance && money(balance.outstandingMinor), now)) return null;

  return (
    <Banner icon="update" hue="amber" text="Its reply date or its sum no longer fits the case.">
      <Button
        look="text"
        ink="amber"
        label="Write it again"
        onPress={() => router.replace(routes.newMessage(message.caseId, message.templateId))}
      />
    </Banner>
  );
}
