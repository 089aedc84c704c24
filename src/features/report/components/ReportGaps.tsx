import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/ui/Banner';
import { proofChecklist } from '@/core/logic/nextSteps/proofChecklist';
import { PROOF_ITEM_LABELS } from '@/core/models/ProofLink';
import { listProofLinks } from '@/core/operations/nextSteps/proofLinks';
import { getSettings } from '@/core/operations/settings/getSettings';
import { useCurrentCase } from '@/features/cases/hooks/useCurrentCase';
import { useQuery } from '@/hooks/useQuery';
import { routes } from '@/navigation/routes';

/** What a reader of the report would look for and not find. */
export function ReportGaps({ tickedIds }: { tickedIds: readonly string[] }): ReactNode {
  const { id, type } = useCurrentCase().claim;
  const links = useQuery(listProofLinks, id);
  const settings = useQuery(getSettings);
  if (!links || !settings) return null;

  const missing = proofChecklist(type, links)
    .filter(({ evidenceIds }) => !evidenceIds.some((evidenceId) => tickedIds.includes(evidenceId)))
    .map(({ item }) => PROOF_ITEM_LABELS[item].toLowerCase());

  return (
    <>
      {missing.length > 0 && (
        <Banner
          icon="alert-outline"
          hue="amber"
          text={`Proof still missing: ${missing.join('; ')}. Link or add it in Next steps.`}
        />
      )}
      {!settings.senderName && (
        <Banner icon="account-outline" hue="blue" text="The report does not say who it is from.">
          <Button
            look="text"
            ink="blue"
            label="Add"
            fullLabel="Add your details"
            onPress={() => router.navigate(routes.yourDetails)}
          />
        </Banner>
      )}
    </>
  );
}
