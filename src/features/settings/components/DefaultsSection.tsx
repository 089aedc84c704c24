import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { choicesOf } from '@/components/controls/choices';
import { Section } from '@/components/layout/Section';
import { ChoiceSheet } from '@/components/overlays/ChoiceSheet';
import { CurrencySheet } from '@/components/overlays/CurrencySheet';
import { TimePicker } from '@/components/overlays/TimePicker';
import { LinkRow } from '@/components/rows/LinkRow';
import { REGION_LABELS, settingsSchema, type Settings } from '@/core/models/Settings';
import { updateSettings, type Preferences } from '@/core/operations/settings/updateSettings';
import { useAction } from '@/hooks/actions/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/hooks/useRuntime';

const REGIONS = choicesOf(settingsSchema.shape.region.options, REGION_LABELS);

// Android 14 and later start with exact alarms denied.
const LATE_REMINDERS = Platform.select({
  android:
    'If reminders come late, allow “Alarms & reminders” for Claimfolio in the phone’s settings.',
});

export function DefaultsSection({ settings }: { settings: Settings }): ReactNode {
  const services = useServices();
  const currencyPicker = useDisclosure();
  const timePicker = useDisclosure();
  const regionPicker = useDisclosure();
  const update = useAction('The setting could not be saved.', (changes: Partial<Preferences>) =>
    updateSettings(services, changes),
  ).run;

  return (
    <Section title="Defaults" footnote={LATE_REMINDERS}>
      <LinkRow
        icon="cash-multiple"
        title="Default currency"
        detail={settings.defaultCurrency}
        onPress={currencyPicker.open}
      />
      <LinkRow
        icon="clock-outline"
        title="Default reminder time"
        detail={settings.defaultReminderTime}
        onPress={timePicker.open}
      />
      <LinkRow
        icon="earth"
        title="Region for time limits"
        detail={REGION_LABELS[settings.region]}
        onPress={regionPicker.open}
      />
      {currencyPicker.isOpen && (
        <CurrencySheet
          title="Default currency"
          value={settings.defaultCurrency}
          onChange={(defaultCurrency) => update({ defaultCurrency })}
          onClose={currencyPicker.close}
        />
      )}
      {timePicker.isOpen && (
        <TimePicker
          title="Default reminder time"
          value={settings.defaultReminderTime}
          onChange={(defaultReminderTime) => update({ defaultReminderTime })}
          onClose={timePicker.close}
        />
      )}
      {regionPicker.isOpen && (
        <ChoiceSheet
          title="Region for time limits"
          choices={REGIONS}
          value={settings.region}
          onChange={(region) => update({ region })}
          onClose={regionPicker.close}
        />
      )}
    </Section>
  );
}
