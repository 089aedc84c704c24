import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/ui/Banner';
import { describeGaps } from '@/core/logic/letters/gaps';
import { proofChecklist } from '@/core/logic/nextSteps/proofChecklist';
import type { ReportChoices } from '@/core/logic/report/choices';
import { isActive } from '@/core/models/Case';
import { PROOF_ITEM_LABELS } from '@/core/models/ProofLink';
import { listProofLinks } from '@/core/operations/nextSteps/proofLinks';
import { NoSenderBanner } from '@/features/settings/components/NoSenderBanner';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useQuery } from '@/hooks/useQuery';
import { routes } from '@/navigation/routes';

/** What a reader of the report would look for and not find. */
export function ReportGaps({ choices }: { choices: ReportChoices }): ReactNode {
  const { claim, messages } = useCurrentCase();
  const links = useQuery(listProofLinks, claim.id);
  if (!links) return null;

  const gaps = describeGaps(messages.find(({ id }) => id === choices.messageId)?.body ?? '');
  const missing = proofChecklist(claim.type, links)
    .filter(({ evidenceIds }) => !evidenceIds.some((id) => choices.evidenceIds.includes(id)))
    .map(({ item }) => PROOF_ITEM_LABELS[item].toLowerCase());

  return (
    <>
      {isActive(claim.status) && missing.length > 0 && (
        <Banner
          icon="format-list-checks"
          hue="amber"
          text={`Still missing from your proof list: ${missing.join('; ')}.`}
        >
          <Button
            look="text"
            ink="amber"
            label="Review"
            onPress={() => router.navigate(routes.nextSteps(claim.id))}
          />
        </Banner>
      )}
      {gaps && <Banner icon="alert-outline" hue="amber" text={`In the chosen message, ${gaps}.`} />}
      <NoSenderBanner text="The report does not have your name." />
    </>
  );
}
