import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type Tone, tones } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

type Props = { icon: IconName; tone?: Tone };

/** The tinted icon at the start of a ListRow. */
export function IconTile({ icon, tone = 'success' }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon name={icon} size={19} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
});
