import type { PickedFile } from '@/core/interfaces/Capture';
import { addDelivery } from '@/core/operations/evidence/addDelivery';
import { useReportAdded } from '@/features/evidence/hooks/useReportAdded';
import { useServices, useUi } from '@/hooks/useRuntime';

/** Gives a function that puts what is waiting in the inbox into a case. */
export function useFileDelivery(): (caseId: string, alreadyAdded?: PickedFile) => Promise<void> {
  const services = useServices();
  const delivery = useUi((state) => state.delivery);
  const clearDelivery = useUi((state) => state.clearDelivery);
  const reportAdded = useReportAdded();

  return async (caseId, alreadyAdded) => {
    if (!delivery) return;
    clearDelivery();
    const files = delivery.files.filter((file) => file !== alreadyAdded);
    await reportAdded(await addDelivery(services, caseId, { ...delivery, files }));
  };
}
