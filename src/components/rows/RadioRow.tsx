import type { ReactNode } from 'react';

import { Icon } from '../ui/Icon';

import { Row } from './Row';

interface Props {
  title: string;
  detail?: string | null;
  isOn: boolean;
  onPress(): void;
}

export function RadioRow({ isOn, ...row }: Props): ReactNode {
  const mark = (
    <Icon name={isOn ? 'radiobox-marked' : 'radiobox-blank'} ink={isOn ? 'accent' : 'muted'} />
  );
  return <Row {...row} role="radio" aria-checked={isOn} leading={mark} />;
}
