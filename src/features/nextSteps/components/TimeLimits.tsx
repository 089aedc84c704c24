import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';
import { Icon } from '@/components/ui/Icon';
import { formatDay } from '@/core/logic/dates/formatDate';
import { timeLimitsOf } from '@/core/logic/nextSteps/timeLimits';
import { describePayment } from '@/core/models/Case';
import type { Region } from '@/core/models/Settings';
import { useCurrentCase } from '@/features/cases/hooks/useCurrentCase';
import { useNow } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';

import { LimitRow } from './LimitRow';

const PLACES: Record<Region, string> = {
  us: 'the United States',
  uk: 'the United Kingdom',
  eu: 'the European Union',
  elsewhere: 'places outside the US, the UK and the EU',
};

export function TimeLimits({ region }: { region: Region }): ReactNode {
  const { claim, entries } = useCurrentCase();
  const limits = timeLimitsOf(claim, entries, region, useNow());
  const payment = describePayment(claim);
  const edit = (): void => router.navigate(routes.payment(claim.id));
  const verb = payment ? 'Edit' : 'Add';

  return (
    <Section
      title="Time limits"
      footnote={`This is general information for ${PLACES[region]}, not legal advice. You can change the region in Settings.`}
    >
      <Row
        title={payment ?? 'How and when did you pay?'}
        detail={claim.paidOn ? `Paid on ${formatDay(claim.paidOn)}` : 'Most limits depend on it.'}
        leading={<Icon name="credit-card-outline" ink="muted" />}
        actions={
          <Button look="text" label={verb} fullLabel={`${verb} payment and dates`} onPress={edit} />
        }
      />
      {limits.map((limit) => (
        <LimitRow key={limit.action + limit.countedFrom} limit={limit} onAddDate={edit} />
      ))}
      {payment && limits.length === 0 && (
        <Row
          ink="muted"
          title="Claimfolio knows of no time limit for this case. Act soon all the same."
        />
      )}
    </Section>
  );
}
