import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { size } from '@/theme/scales';

interface Props extends AccessibilityProps, Pick<ViewProps, 'style' | 'onLayout'> {
  onPress(): void;
  disabled?: boolean;
  children: ReactNode;
}

/** The base of every control: large enough for a thumb, and it shows that it was pressed. */
export function Tappable({ onPress, style, children, ...props }: Props): ReactNode {
  return (
    <TouchableRipple
      role="button"
      borderless
      {...props}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
});
