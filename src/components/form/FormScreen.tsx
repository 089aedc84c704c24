import type { ReactNode } from 'react';

import type { Action } from '@/hooks/actions/useAction';

import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';

interface Props {
  title: string;
  save: Action;
  actions?: ReactNode;
  children: ReactNode;
}

export function FormScreen({ save, ...screen }: Props): ReactNode {
  const footer = <Button label="Save" onPress={save.run} isBusy={save.isBusy} />;
  return <Screen {...screen} exit="close" footer={footer} />;
}
