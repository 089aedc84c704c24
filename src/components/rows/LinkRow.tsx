import type { ReactNode } from 'react';

import { Icon, type IconName } from '../ui/Icon';

import { Row } from './Row';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  onPress(): void;
}

/** A row that opens something. */
export function LinkRow({ icon, ...row }: Props): ReactNode {
  return (
    <Row
      {...row}
      leading={<Icon name={icon} ink="accent" />}
      trailing={<Icon name="chevron-right" ink="muted" />}
    />
  );
}
