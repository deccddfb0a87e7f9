import Check from 'lucide-react-native/icons/check';
import { Text, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { t } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import { Logo } from './Logo';

/** Below this window height the illustration would push the sign-in buttons off the screen. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 720;

export const WelcomeHero = () => {
  const styles = useStyles();
  const { height } = useWindowDimensions();

  return (
    <View>
      <View style={styles.brand}>
        <Logo />
        <AppText variant="title" style={styles.name}>
          {t('common.appName')}
        </AppText>
      </View>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.2}>
        {t('auth.headline')}
      </AppText>
      <AppText variant="paragraph" color="textSecondary" style={styles.introduction}>
        {t('auth.introduction')}
      </AppText>
      {height >= MIN_HEIGHT_FOR_ILLUSTRATION && (
        <View aria-hidden style={styles.illustration}>
          <Card style={styles.card}>
            <AppText variant="reading">
              {t('auth.sampleBefore')}
              <Text style={styles.highlight}>{t('auth.sampleHighlight')}</Text>
              {t('auth.sampleAfter')}
            </AppText>
            <View style={styles.pills}>
              <Pill tone="success" icon={Check} label={t('auth.sampleStatus')} />
              <Pill label={t('auth.samplePage')} />
            </View>
          </Card>
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xxl },
  name: { fontSize: 24 },
  introduction: { marginTop: spacing.md, fontSize: 16, lineHeight: 24 },
  illustration: {
    marginTop: spacing.xxl,
    marginHorizontal: spacing.sm,
    transform: [{ rotate: '-2.5deg' }],
  },
  card: { gap: spacing.md, padding: 20 },
  highlight: { backgroundColor: colors.highlight },
  pills: { flexDirection: 'row', gap: spacing.xs },
}));
