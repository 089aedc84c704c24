import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { MenuSheet, type MenuItem } from '@/components/overlays/MenuSheet';
import { isImage, type Evidence } from '@/core/models/Evidence';
import { shareEvidence, shareOriginal } from '@/core/operations/evidence/shareEvidence';
import { useAction } from '@/hooks/actions/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/hooks/useRuntime';

export function ShareEvidenceButton({ item }: { item: Evidence }): ReactNode {
  const services = useServices();
  const sheet = useDisclosure();
  const share = useAction('It could not be shared.', (send: typeof shareEvidence) =>
    send(services, item),
  );

  const choices: MenuItem[] = [
    {
      icon: 'image-outline',
      label: 'Share image',
      detail: 'A smaller copy, without the location or camera details',
      onPress: () => share.run(shareEvidence),
    },
    {
      icon: 'file-certificate-outline',
      label: 'Share original',
      detail: 'The untouched file, which matches its hash. It may carry the photo’s location.',
      onPress: () => share.run(shareOriginal),
    },
  ];
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label="Share"
        onPress={isImage(item) ? sheet.open : () => share.run(shareEvidence)}
      />
      {sheet.isOpen && <MenuSheet title="Share" items={choices} onClose={sheet.close} />}
    </>
  );
}
