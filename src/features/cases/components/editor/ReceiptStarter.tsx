import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { MenuSheet, type MenuItem } from '@/components/overlays/MenuSheet';
import { Banner } from '@/components/ui/Banner';
import type { Delivery, PickedFile } from '@/core/interfaces/Capture';
import { useCamera } from '@/features/evidence/hooks/useCamera';
import { useAction } from '@/hooks/actions/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/hooks/useRuntime';

import type { ReceiptStart } from '../../hooks/useDraftReceipt';

interface Props {
  receipt: ReceiptStart;
  asksAtOnce: boolean;
  /** What another app shared, if the case is being started for it. */
  shared: Delivery | null;
}

export function ReceiptStarter({ receipt, asksAtOnce, shared }: Props): ReactNode {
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

  if (shared) {
    const file = shared.files.find(({ name }) => !name?.toLowerCase().endsWith('.pdf'));
    return (
      <Banner icon="tray-arrow-down" hue="teal" text="What you shared goes into this case.">
        {file && (
          <Button
            look="text"
            ink="teal"
            label="Fill in from it"
            onPress={() => receipt.read.run(file)}
          />
        )}
      </Banner>
    );
  }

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
