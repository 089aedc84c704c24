import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Row } from '@/components/rows/Row';
import { Icon } from '@/components/ui/Icon';
import type { Emblem } from '@/components/ui/IconTile';
import { formatDay } from '@/core/logic/dates/formatDate';
import { describeLimit, type TimeLimit } from '@/core/logic/nextSteps/timeLimits';
import { deadlineOffer, lastDayOffer } from '@/core/logic/reminders/offers';
import type { Day } from '@/core/models/fields';
import { updateCase } from '@/core/operations/cases/updateCase';
import { useOfferReminder } from '@/features/reminders/hooks/useOfferReminder';
import { useAction } from '@/hooks/actions/useAction';
import { useFeedback } from '@/hooks/actions/useFeedback';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useServices } from '@/hooks/useRuntime';

const EMBLEMS: Record<TimeLimit['state'], Emblem> = {
  open: { icon: 'calendar-clock-outline', hue: 'amber' },
  wait: { icon: 'calendar-start-outline', hue: 'blue' },
  undated: { icon: 'shield-check-outline', hue: 'blue' },
  needsDate: { icon: 'calendar-question-outline', hue: 'blue' },
  mayHavePassed: { icon: 'calendar-alert-outline', hue: 'red' },
  passed: { icon: 'calendar-remove-outline', hue: 'grey' },
};

function KeepInMind({ date, label }: { date: Day; label: string }): ReactNode {
  const services = useServices();
  const { claim } = useCurrentCase();
  const { succeed } = useFeedback();
  const offerReminder = useOfferReminder();
  const setReminder = useOfferReminder({ ask: false });

  // A free trial's deadline is the day the trial ends.
  const canBeDeadline = claim.type !== 'freeTrial' && claim.deadline !== date;
  const makeDeadline = useAction('The deadline could not be set.', async () => {
    const outcome = await updateCase(services, claim.id, { deadline: date });
    if (outcome.status === 'refused') return outcome;
    succeed(`The deadline is now ${formatDay(date)}.`);
    offerReminder(deadlineOffer(outcome.claim, claim));
  });

  return (
    <ButtonRow>
      {canBeDeadline && (
        <Button
          look="text"
          label="Set as deadline"
          fullLabel={`Set as deadline: ${label}`}
          onPress={makeDeadline.run}
        />
      )}
      <Button
        look="text"
        label="Remind"
        fullLabel={`Remind: ${label}`}
        onPress={() => setReminder(lastDayOffer(claim, date, label))}
      />
    </ButtonRow>
  );
}

export function LimitRow({ limit, onAddDate }: { limit: TimeLimit; onAddDate(): void }): ReactNode {
  const { state, date, countedFrom, basis } = limit;
  const { icon, hue } = EMBLEMS[state];
  const title = describeLimit(limit);

  return (
    <>
      <Divider />
      <Row
        title={title}
        ink={state === 'passed' ? 'muted' : 'text'}
        detail={countedFrom ? `${countedFrom}.\n${basis}` : basis}
        leading={<Icon name={icon} ink={hue} />}
      />
      {state === 'open' && date && <KeepInMind date={date} label={title} />}
      {state === 'needsDate' && (
        <ButtonRow>
          <Button
            look="text"
            label="Add the date"
            fullLabel={`Add the date: ${title}`}
            onPress={onAddDate}
          />
        </ButtonRow>
      )}
    </>
  );
}
