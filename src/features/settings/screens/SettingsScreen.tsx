import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { LinkRow } from '@/components/rows/LinkRow';
import { getSettings } from '@/core/operations/settings/getSettings';
import { ExportBackupRow } from '@/features/backup/components/ExportBackupRow';
import { ImportBackupRow } from '@/features/backup/components/ImportBackupRow';
import { LockSwitch } from '@/features/lock/components/LockSwitch';
import { CheckReportRow } from '@/features/report/components/CheckReportRow';
import { useQuery } from '@/hooks/useQuery';
import { routes } from '@/navigation/routes';

import { DefaultsSection } from '../components/DefaultsSection';

export function SettingsScreen(): ReactNode {
  const settings = useQuery(getSettings);
  if (!settings) return null;

  return (
    <Screen title="Settings">
      <Section title="Letters and reports">
        <LinkRow
          icon="account-outline"
          title="Your details"
          detail={settings.senderName ?? 'Your name and address'}
          onPress={() => router.navigate(routes.yourDetails)}
        />
        <CheckReportRow />
      </Section>
      <DefaultsSection settings={settings} />
      <Section
        title="Backup"
        footnote="The phone’s own backups leave Claimfolio out. Export one before you change phones or remove the app."
      >
        <ExportBackupRow lastSavedAt={settings.lastBackupAt} />
        <ImportBackupRow />
      </Section>
      <Section title="Privacy">
        <LockSwitch isOn={settings.lockEnabled} />
        <LinkRow
          icon="information-outline"
          title="About"
          detail="The version, and what happens to your data"
          onPress={() => router.navigate(routes.about)}
        />
      </Section>
    </Screen>
  );
}
