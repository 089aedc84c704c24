import { use, type ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { size } from '@/theme/scales';

import { CoveredContext } from './CoveredContext';

interface Props extends AccessibilityProps, Pick<ViewProps, 'style' | 'onLayout'> {
  onPress(): void;
  disabled?: boolean;
  children: ReactNode;
}

/** The base of every control: large enough for a thumb, and it shows that it was pressed. */
export function Tappable({ onPress, disabled, style, children, ...props }: Props): ReactNode {
  const isCovered = use(CoveredContext);
  return (
    <TouchableRipple
      role="button"
      borderless
      {...props}
      disabled={disabled || isCovered}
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
