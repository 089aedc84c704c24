import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import type { ToggleProps } from './CheckRow';
import { Row } from './Row';

/** The whole row is the control, so the switch inside it only shows the state. */
export function SwitchRow({ title, detail, isOn, onChange }: ToggleProps): ReactNode {
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={isOn} />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      title={title}
      detail={detail}
      trailing={indicator}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
