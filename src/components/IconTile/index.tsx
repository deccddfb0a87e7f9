import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { toneColors, useTheme, type Tone } from '../../theme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export const IconTile = ({ icon: Icon, tone = 'highlight', size = 44 }: IconTileProps) => {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.32,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon size={size * 0.48} color={colors[tone === 'neutral' ? 'text' : foreground]} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
