import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Drawing } from '../../../components/EmptyState/Drawing';
import { t } from '../../../i18n';
import type { ImportSource } from '../../../navigation/routes';
import { spacing } from '../../../theme';
import { SOURCE_ICONS } from './sourceIcons';

/** On a shorter screen the drawing would push the advice out of view. */
const MIN_HEIGHT_FOR_DRAWING = 760;

export const SourceIntroduction = ({ source }: { source: ImportSource }) => {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.introduction}>
      {height >= MIN_HEIGHT_FOR_DRAWING && (
        <Drawing name="pages" badgeIcon={SOURCE_ICONS[source]} />
      )}
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {t(`import.sources.${source}.title`)}
      </AppText>
      <AppText variant="paragraph" color="textSecondary" align="center">
        {t(`import.sources.${source}.message`)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  title: { marginTop: spacing.sm },
});
