import { useEffect, useState } from 'react';

import type { ImageEvidence } from '@/core/models/Evidence';
import { ensureImageCopy, type CopyKind } from '@/core/operations/files/imageCopies';
import { useServices } from '@/hooks/useRuntime';

/** The address of a reduced copy: undefined while it is made, null if the image cannot be decoded. */
export function useImageCopy(
  { filePath, sha256 }: ImageEvidence,
  kind: CopyKind,
): string | null | undefined {
  const services = useServices();
  const [copy, setCopy] = useState<{ sha256: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    ensureImageCopy(services, { filePath, sha256 }, kind).then(
      (path) => isCurrent && setCopy({ sha256, uri: services.device.files.uriOf(path) }),
      () => isCurrent && setCopy({ sha256, uri: null }),
    );
    return () => {
      isCurrent = false;
    };
  }, [services, filePath, sha256, kind]);

  // A recycled tile still holds the copy of the item that it showed before.
  return copy?.sha256 === sha256 ? copy.uri : undefined;
}
