import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { spacing } from '../../../theme';
import { RouteStep } from '../parts/RouteStep';
import type { AidViewProps } from './types';

export const PalaceView = ({ text: { loci } }: AidViewProps) =>
  loci.map(({ place, item }, index) => (
    <RouteStep key={index} marker={String(index + 1)} isLast={index === loci.length - 1}>
      <Card style={styles.card}>
        {place !== '' && <AppText variant="subheading">{place}</AppText>}
        {item !== '' && <AppText variant="excerpt">{item}</AppText>}
      </Card>
    </RouteStep>
  ));

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
