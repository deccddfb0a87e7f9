import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useUserServices } from '../../services/appServices';
import { createThemedStyles, radii, spacing } from '../../theme';

export const AccountCard = () => {
  const styles = useStyles();
  const { displayName, email } = useUserServices().user;
  const [initial] = displayName || email;

  return (
    <Card variant="inverse" style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="heading" color="onAccent" allowFontScaling={false}>
          {initial?.toUpperCase()}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="subheading" color="onInverse" numberOfLines={1}>
          {displayName}
        </AppText>
        <AppText variant="caption" color="onInverseSecondary">
          {email}
        </AppText>
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1, gap: 2 },
}));
