import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { spacing } from '../../theme';

interface StatisticCardProps {
  icon: LucideIcon;
  label: string;
  value: string | number;
}

export const StatisticCard = ({ icon, label, value }: StatisticCardProps) => (
  <Card accessibilityLabel={`${label}: ${value}`} style={styles.card}>
    <IconTile icon={icon} />
    <AppText variant="title" style={styles.value}>
      {value}
    </AppText>
    <AppText variant="caption" color="textSecondary">
      {label}
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%' },
  value: { marginTop: spacing.sm, fontSize: 28 },
});
