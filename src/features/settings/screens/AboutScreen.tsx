import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/rows/Row';
import { Card } from '@/components/ui/Card';
import { Drawing } from '@/components/ui/Drawing';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useServices } from '@/hooks/useRuntime';

const PRIVACY: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'cellphone-lock',
    title: 'Your cases stay on this phone',
    detail:
      'There is no account, server or advertising. Your cases leave only when you share or export them.',
  },
  {
    icon: 'cloud-off-outline',
    title: 'They are not in the phone’s backups',
    detail:
      'Google’s and iCloud’s backups leave Claimfolio out. A backup that you export is not encrypted.',
  },
  {
    icon: 'text-recognition',
    title: 'Text is read on the phone',
    detail:
      'Google’s ML Kit reads it. On an iPhone or iPad, ML Kit sends Google its own usage metrics, and they cannot be switched off. They never hold your images or text. On Android the app has no internet access at all.',
  },
  {
    icon: 'map-marker-off-outline',
    title: 'Shared images carry no location',
    detail:
      'Reports and shared images use a copy without it. Originals, also in a backup, keep it.',
  },
];

export function AboutScreen(): ReactNode {
  const { appVersion } = useServices().device.system;
  return (
    <Screen title="About">
      <Card isFlush>
        <Row
          isStrong
          title="Claimfolio"
          detail={`Version ${appVersion}`}
          leading={<Drawing icon="check-bold" size={56} />}
        />
      </Card>
      <Section
        title="Your privacy"
        footnote="Letters and time limits are general information, not legal advice."
      >
        {PRIVACY.map(({ icon, title, detail }) => (
          <Row
            key={title}
            isStrong
            title={title}
            detail={detail}
            leading={<Icon name={icon} ink="accent" />}
          />
        ))}
      </Section>
    </Screen>
  );
}
