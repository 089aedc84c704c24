import type { ReactNode } from 'react';

import { Highlight } from '@/components/ui/Highlight';
import { Text } from '@/components/ui/Text';
import { splitAtGaps } from '@/core/logic/letters/gaps';

export function LetterText({ body }: { body: string }): ReactNode {
  return (
    <Text>
      {splitAtGaps(body).map(({ text, start, isGap }) =>
        isGap ? <Highlight key={start}>{text}</Highlight> : text,
      )}
    </Text>
  );
}
