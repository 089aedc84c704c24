import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/rows/Row';
import { Icon } from '@/components/ui/Icon';
import { paymentDate } from '@/core/logic/cases/caseDates';
import { formatDay } from '@/core/logic/dates/formatDate';
import { describePayment } from '@/core/models/Case';
import type { Region } from '@/core/models/Settings';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { routes } from '@/navigation/routes';

import { useTimeLimits } from '../hooks/useTimeLimits';

import { LimitRow } from './LimitRow';

const PLACES: Record<Region, string> = {
  us: 'the United States',
  uk: 'the United Kingdom',
  eu: 'the European Union',
  elsewhere: 'places outside the US, the UK and the EU',
};

export function TimeLimits(): ReactNode {
  const { claim, settings } = useCurrentCase();
  const limits = useTimeLimits();
  const paidOn = paymentDate(claim);
  const payment = describePayment(claim);
  const edit = (): void => router.navigate(routes.payment(claim.id));
  const verb = payment ? 'Edit' : 'Add';

  return (
    <Section
      title="Time limits"
      footnote={`This is general information for ${PLACES[settings.region]}, not legal advice. You can change the region in Settings.`}
    >
      <Row
        title={payment ?? 'How and when did you pay?'}
        detail={paidOn ? `Paid on ${formatDay(paidOn)}` : 'Most limits depend on it.'}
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
