import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Row } from '@/components/rows/Row';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { describeSending } from '@/core/logic/letters/replyDate';
import { ladderOf, needsReport, nextStepOf, type Rung } from '@/core/logic/nextSteps/ladder';
import { useChangeStatus } from '@/features/cases/hooks/useChangeStatus';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useNow } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';

function RungRow({ rung, isNext }: { rung: Rung; isNext: boolean }): ReactNode {
  const { title, templateId, sent } = rung;
  const { claim, messages } = useCurrentCase();
  const now = useNow();

  if (sent) {
    return (
      <Row
        title={title}
        detail={describeSending(sent, now)}
        leading={<Icon name="check-circle" ink="accent" />}
      />
    );
  }

  const draft = messages.findLast((message) => message.templateId === templateId);
  const letter = draft
    ? routes.message(claim.id, draft.id)
    : routes.newMessage(claim.id, templateId);
  const write = (): void => router.navigate(letter);
  if (!isNext) {
    return (
      <Row
        aria-label={`${title}: not done`}
        title={title}
        leading={<Icon name="circle-outline" ink="muted" />}
        onPress={write}
      />
    );
  }
  return (
    <Row
      isStrong
      aria-label={`${title}: the next step`}
      title={title}
      detail={draft && 'Written, and not yet marked as sent'}
      leading={<Icon name="record-circle-outline" ink="accent" />}
      actions={<Button look="text" label={draft ? 'Open it' : 'Write it'} onPress={write} />}
    />
  );
}

export function Ladder(): ReactNode {
  const opened = useCurrentCase();
  const now = useNow();
  const changeStatus = useChangeStatus();
  const step = nextStepOf(opened, now);
  if (step.kind === 'none') {
    return (
      <Banner
        icon="flag-checkered"
        hue="grey"
        text={`This case is ${opened.claim.status}. Set it to open to take it further.`}
      />
    );
  }

  return (
    <>
      {step.kind === 'resolve' && (
        <Banner icon="check-decagram-outline" hue="teal" text="You have all of your money back.">
          <Button
            look="text"
            ink="teal"
            label="Resolve"
            onPress={() => changeStatus.run('resolved')}
          />
        </Banner>
      )}
      <Card isFlush>
        {ladderOf(opened, now).map((rung) => (
          <RungRow
            key={rung.id}
            rung={rung}
            isNext={step.kind === 'write' && step.rung.id === rung.id}
          />
        ))}
        {needsReport(step) && (
          <Row
            title="Send your report with it"
            detail="All of your proof in one PDF"
            leading={<Icon name="file-export-outline" ink="accent" />}
            actions={
              <Button
                look="text"
                label="Make it"
                onPress={() => router.navigate(routes.report(opened.claim.id))}
              />
            }
          />
        )}
      </Card>
    </>
  );
}
