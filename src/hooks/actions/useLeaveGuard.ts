import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { goBack } from '@/navigation/routes';
import type { Question } from '@/store/appStore';

import { useFeedback } from './useFeedback';

const DISCARD_CHANGES: Question = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  yes: 'Discard',
  no: 'Keep editing',
  isDestructive: true,
};

export interface LeaveGuard {
  /** Leaves without the question, as after a save. It goes back unless given another way. */
  leave(navigate?: () => void): void;
  hasLeft(): boolean;
}

/** Asks before a screen with unsaved work is closed, by any button or gesture. */
export function useLeaveGuard(
  isGuarded: boolean,
  question: Question = DISCARD_CHANGES,
): LeaveGuard {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const isLeaving = useRef(false);
  // Work that ends after the screen has closed must not close the screen under it.
  useEffect(() => {
    isLeaving.current = false;
    return () => {
      isLeaving.current = true;
    };
  }, []);

  usePreventRemove(isGuarded, async ({ data }) => {
    if (isLeaving.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return {
    leave: (navigate = goBack) => {
      if (isLeaving.current) return;
      isLeaving.current = true;
      navigate();
    },
    hasLeft: () => isLeaving.current,
  };
}
