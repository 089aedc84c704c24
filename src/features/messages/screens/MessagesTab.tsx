import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FloatingButton } from '@/components/controls/FloatingButton';
import { CardList } from '@/components/layout/CardList';
import { MenuSheet, type MenuItem } from '@/components/overlays/MenuSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { TEMPLATES, templatesFor } from '@/core/logic/letters/templates';
import { TEMPLATE_NAMES, type TemplateId } from '@/core/models/Message';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useDisclosure } from '@/hooks/useDisclosure';
import { routes } from '@/navigation/routes';

import { MessageCard } from '../components/MessageCard';

const ICONS: Record<TemplateId, IconName> = {
  refundRequest: 'cash-refund',
  cancellationDispute: 'cancel',
  warrantyClaim: 'shield-check-outline',
  deliveryProblem: 'package-variant-closed',
  bankChargeback: 'bank-outline',
  supportFollowUp: 'headset',
  cancelNow: 'timer-sand',
  finalNotice: 'alert-outline',
  mediatorComplaint: 'scale-balance',
};

export function MessagesTab(): ReactNode {
  const { claim, messages } = useCurrentCase();
  const sheet = useDisclosure();
  const templates = templatesFor(claim.type).map((id): MenuItem => ({
    icon: ICONS[id],
    label: TEMPLATE_NAMES[id],
    detail: TEMPLATES[id].purpose,
    onPress: () => router.navigate(routes.newMessage(claim.id, id)),
  }));

  return (
    <>
      <CardList
        items={messages.toReversed()}
        renderItem={(message) => <MessageCard message={message} />}
        empty={
          <EmptyState
            icon="email-outline"
            title="No messages yet"
            message="Choose a letter, and it is filled in from this case for you to check and send."
          />
        }
      />
      <FloatingButton label="Write a message" word="Write" onPress={sheet.open} />
      {sheet.isOpen && (
        <MenuSheet title="Choose a letter" items={templates} onClose={sheet.close} />
      )}
    </>
  );
}
