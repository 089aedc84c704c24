import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { MenuSheet, type MenuItem } from '@/components/overlays/MenuSheet';
import { Banner } from '@/components/ui/Banner';
import type { PickedFile } from '@/core/interfaces/Capture';
import { useCamera } from '@/features/evidence/hooks/useCamera';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/hooks/useRuntime';

import type { ReceiptStart } from '../../hooks/useDraftReceipt';

interface Props {
  receipt: ReceiptStart;
  asksAtOnce: boolean;
}

export function ReceiptStarter({ receipt, asksAtOnce }: Props): ReactNode {
  const { pickers } = useServices().device;
  const takePhoto = useCamera();
  const sheet = useDisclosure(asksAtOnce);
  const start = useAction(
    'The photo could not be opened.',
    async (pick: () => Promise<PickedFile[]>) => {
      const [photo] = await pick();
      if (photo) receipt.read.run(photo);
    },
  );

  if (receipt.read.isBusy)
    return <Banner icon="text-recognition" hue="blue" text="Reading your receipt…" isBusy />;
  if (receipt.summary) return <Banner icon="text-recognition" hue="teal" text={receipt.summary} />;

  const sources: MenuItem[] = [
    { icon: 'camera-outline', label: 'Camera', onPress: () => start.run(takePhoto) },
    {
      icon: 'image-outline',
      label: 'Photo library',
      onPress: () => start.run(() => pickers.pickPhotos(1)),
    },
  ];
  return (
    <ButtonRow>
      <Button
        look="outlined"
        icon="camera-outline"
        label="Start from a receipt"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <MenuSheet title="Where is the receipt?" items={sources} onClose={sheet.close} />
      )}
    </ButtonRow>
  );
}
