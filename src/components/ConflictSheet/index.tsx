import { useMemo } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { findDifferences, getExcerpt } from '../../domain/proofreading';
import { createThemedStyles, radii, spacing } from '../../theme';
import { ExcerptText } from '../ExcerptText';

interface Conflict {
  localText: string;
  serverText: string;
}

const DifferenceList = ({ localText, serverText }: Conflict) => {
  const styles = useStyles();
  const differences = useMemo(
    () => findDifferences(localText, serverText),
    [localText, serverText],
  );
  return differences.map(({ first, second }) => (
    <View key={first.start} style={styles.difference}>
      <View>
        <AppText variant="badge" color="textSecondary">
          {t('common.conflict.local')}
        </AppText>
        <ExcerptText excerpt={getExcerpt(localText, first)} />
      </View>
      <View>
        <AppText variant="badge" color="textSecondary">
          {t('common.conflict.server')}
        </AppText>
        <ExcerptText excerpt={getExcerpt(serverText, second)} />
      </View>
    </View>
  ));
};

interface ConflictSheetProps {
  /** The sheet is hidden without one. */
  conflict: Conflict | undefined;
  onChoose: (choice: 'local' | 'server') => void;
  onClose: () => void;
}

export const ConflictSheet = ({ conflict, onChoose, onClose }: ConflictSheetProps) => (
  <BottomSheet
    isVisible={conflict !== undefined}
    onClose={onClose}
    title={t('common.conflict.title')}
    subtitle={t('common.conflict.subtitle')}
    footer={
      <>
        <Button label={t('common.conflict.keepLocal')} onPress={() => onChoose('local')} />
        <Button
          label={t('common.conflict.keepServer')}
          variant="secondary"
          onPress={() => onChoose('server')}
        />
      </>
    }
  >
    {conflict && <DifferenceList {...conflict} />}
  </BottomSheet>
);

const useStyles = createThemedStyles(colors => ({
  difference: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceSubtle,
  },
}));
