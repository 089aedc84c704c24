import type { ReactNode } from 'react';

import { Row } from '../rows/Row';
import { Icon, type IconName } from '../ui/Icon';

import { Sheet } from './Sheet';

export interface MenuItem {
  icon: IconName;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface Props {
  title: string;
  items: readonly MenuItem[];
  onClose(): void;
}

export function MenuSheet({ title, items, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {items.map(({ icon, label, detail, isDestructive, onPress }) => (
        <Row
          key={label}
          aria-label={label}
          accessibilityHint={detail}
          title={label}
          detail={detail}
          ink={isDestructive ? 'red' : 'text'}
          leading={<Icon name={icon} ink={isDestructive ? 'red' : 'accent'} />}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
