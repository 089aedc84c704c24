import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/ui/Banner';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { routes } from '@/navigation/routes';

/** Leads to "Your details" for as long as the user has given no name. */
export function NoSenderBanner({ text }: { text: string }): ReactNode {
  if (useCurrentCase().settings.senderName) return null;

  return (
    <Banner icon="account-outline" hue="blue" text={text}>
      <Button
        look="text"
        ink="blue"
        label="Add"
        fullLabel="Add your details"
        onPress={() => router.navigate(routes.yourDetails)}
      />
    </Banner>
  );
}
