import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { evidenceTitle, type Evidence } from '@/core/models/Evidence';
import { retryOcr } from '@/core/operations/ocr/retryOcr';
import { useAction } from '@/hooks/actions/useAction';
import { useServices } from '@/hooks/useRuntime';

export function RetryOcrButton({ item }: { item: Evidence }): ReactNode {
  const services = useServices();
  const retry = useAction('The text could not be read again.', () => retryOcr(services, item.id));
  if (item.ocrState !== 'failed') return null;
  return (
    <Button
      look="text"
      icon="refresh"
      label="Retry"
      fullLabel={`Retry: ${evidenceTitle(item)}`}
      onPress={retry.run}
    />
  );
}
