import type { ReactNode } from 'react';
import { z } from 'zod';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/ui/Text';
import { typedOptionalText } from '@/core/models/fields';
import { settingsSchema, type Settings } from '@/core/models/Settings';
import { getSettings } from '@/core/operations/settings/getSettings';
import { updateSettings } from '@/core/operations/settings/updateSettings';
import { useEditor } from '@/hooks/actions/useEditor';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useRuntime';

const { shape } = settingsSchema;
const schema = z.object({
  senderName: typedOptionalText(shape.senderName),
  senderAddress: typedOptionalText(shape.senderAddress),
  senderEmail: typedOptionalText(shape.senderEmail).refine(
    (email) => email === null || z.regexes.unicodeEmail.test(email),
    'Enter an address such as name@example.com.',
  ),
  senderPhone: typedOptionalText(shape.senderPhone),
});

function YourDetailsForm({ settings }: { settings: Settings }): ReactNode {
  const services = useServices();
  const { form, save } = useEditor({
    schema,
    initial: {
      senderName: settings.senderName ?? '',
      senderAddress: settings.senderAddress ?? '',
      senderEmail: settings.senderEmail ?? '',
      senderPhone: settings.senderPhone ?? '',
    },
    save: async (details, finish) => {
      await updateSettings(services, details);
      finish();
    },
  });
  const { control } = form;

  return (
    <FormScreen title="Your details" save={save}>
      <Text ink="muted">
        They sign your letters and head your reports. All of them are optional.
      </Text>
      <TextField
        control={control}
        name="senderName"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="senderAddress"
        label="Address"
        autoComplete="street-address"
        lines={3}
      />
      <TextField
        control={control}
        name="senderEmail"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="senderPhone"
        label="Phone"
        inputMode="tel"
        autoComplete="tel"
      />
    </FormScreen>
  );
}

export function YourDetailsScreen(): ReactNode {
  const settings = useQuery(getSettings);
  return settings && <YourDetailsForm settings={settings} />;
}
