import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { corner, FADE_MILLISECONDS, FLOATING_SHADOW, size, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

import { Tappable } from './Tappable';

const MAX_WORD_WIDTH = 240;

interface Props {
  label: string;
  /** The word that the round button widens to show. */
  word?: string;
  onPress(): void;
  isBusy?: boolean;
}

export function FloatingButton({ label, word, onPress, isBusy = false }: Props): ReactNode {
  const backgroundColor = usePalette().accent;
  const bottom = useSafeAreaInsets().bottom + space.md;
  const { hasLargeText } = useWindowLayout();
  const maxWidth = useSharedValue(0);
  useEffect(() => {
    maxWidth.set(withTiming(MAX_WORD_WIDTH, { duration: FADE_MILLISECONDS * 2 }));
  }, [maxWidth]);

  return (
    <View style={[styles.float, { backgroundColor, bottom }]}>
      <Tappable aria-label={label} disabled={isBusy} onPress={onPress} style={styles.button}>
        {isBusy ? (
          <Spinner label="Adding" ink="onAccent" />
        ) : (
          <Icon name="plus" ink="onAccent" size={24} />
        )}
        {word && !hasLargeText && (
          <Animated.View style={[styles.reveal, { maxWidth }]}>
            <Text
              variant="strong"
              ink="onAccent"
              numberOfLines={1}
              ellipsizeMode="clip"
              style={styles.word}
            >
              {word}
            </Text>
          </Animated.View>
        )}
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  float: {
    position: 'absolute',
    end: space.md,
    borderRadius: corner.round,
    boxShadow: FLOATING_SHADOW,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.floatingButton,
    minWidth: size.floatingButton,
    paddingHorizontal: space.md,
    borderRadius: corner.round,
  },
  reveal: { overflow: 'hidden' },
  word: { paddingHorizontal: space.sm },
});
