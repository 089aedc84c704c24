import { useMemo, type ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/rows/Row';
import { detailsLacking, type FoundDetail } from '@/core/logic/cases/foundDetails';
import { readReceipt } from '@/core/logic/receipts/readReceipt';
import type { Evidence } from '@/core/models/Evidence';
import { updateCase } from '@/core/operations/cases/updateCase';
import { useAction } from '@/hooks/actions/useAction';
import { useFeedback } from '@/hooks/actions/useFeedback';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';

// The details stand near the start, and reading is done while the screen opens.
const READ_LENGTH = 10_000;

/** Details in the item's text that the case lacks, each added with one tap. */
export function FoundDetails({ item }: { item: Evidence }): ReactNode {
  const services = useServices();
  const locale = useLocale();
  const { claim, entries } = useCurrentCase();
  const { succeed } = useFeedback();

  const isUsersOwnWords = item.kind === 'note' || item.kind === 'callSummary';
  const text = isUsersOwnWords ? null : (item.ocrText ?? item.text);
  const { currency } = claim;
  const reading = useMemo(
    () => readReceipt(text?.slice(0, READ_LENGTH) ?? '', locale, currency),
    [text, locale, currency],
  );
  const details = detailsLacking(claim, reading, {
    isCurrencyFixed: entries.length > 0,
    localeTag: locale.tag,
  });

  const add = useAction('The case could not be changed.', async (detail: FoundDetail) => {
    const outcome = await updateCase(services, claim.id, detail.changes);
    if (outcome.status === 'saved') succeed(`${detail.name} added to the case.`);
    return outcome;
  });

  if (details.length === 0) return null;
  return (
    <Section title="Found here, and not in the case yet">
      {details.map((detail) => (
        <Row
          key={detail.name}
          title={detail.value}
          detail={detail.name}
          actions={
            <Button
              look="text"
              label="Add"
              fullLabel={`Add ${detail.name.toLowerCase()} to the case`}
              onPress={() => add.run(detail)}
            />
          }
        />
      ))}
    </Section>
  );
}
