import type { ReactNode } from 'react';

import { Icon } from '../ui/Icon';

import { Row } from './Row';

export interface ToggleProps {
  title: string;
  detail?: string | null;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function CheckRow({ title, detail, isOn, onChange }: ToggleProps): ReactNode {
  return (
    <Row
      role="checkbox"
      aria-checked={isOn}
      title={title}
      detail={detail}
      leading={
        <Icon
          name={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'}
          ink={isOn ? 'accent' : 'muted'}
        />
      }
      onPress={() => onChange(!isOn)}
    />
  );
}
