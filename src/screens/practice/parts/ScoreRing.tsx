import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme';
import { getScoreBand } from './scoreBands';

const SIZE = 76;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export const ScoreRing = ({ score }: { score: number }) => {
  const { colors } = useTheme();
  const { tone } = getScoreBand(score);
  return (
    <View
      accessible
      role="img"
      aria-label={t('practice.result.score', { score })}
      style={styles.ring}
    >
      <View style={styles.arc}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors[`${tone}Tint`]} />
          {score > 0 && (
            <Circle
              {...CIRCLE}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <AppText variant="title" maxFontSizeMultiplier={1.2} style={styles.score}>
        {score}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  score: { fontSize: 24, lineHeight: 30 },
});
