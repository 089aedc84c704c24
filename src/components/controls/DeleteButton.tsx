import type { ReactNode } from 'react';

import { useDelete, type Deletion } from '@/hooks/actions/useDelete';

import { IconButton } from './IconButton';

export function DeleteButton(deletion: Deletion): ReactNode {
  const askAndDelete = useDelete(deletion);
  return (
    <IconButton
      icon="trash-can-outline"
      label={`Delete ${deletion.thing}`}
      onPress={askAndDelete}
    />
  );
}
