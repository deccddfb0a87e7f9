import { useMemo } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import {
  findDifferences,
  getJoinedExcerpts,
  groupDifferences,
  type Range,
} from '../../domain/proofreading';
import { createThemedStyles, radii, spacing } from '../../theme';
import { ExcerptText } from '../ExcerptText';

interface Conflict {
  localText: string;
  serverText: string;
}

const VersionExcerpt = ({
  label,
  text,
  ranges,
}: {
  label: string;
  text: string;
  ranges: Range[];
}) => (
  <View>
    <AppText variant="badge" color="textSecondary">
      {label}
    </AppText>
    <AppText variant="excerpt">
      {getJoinedExcerpts(text, ranges).map((excerpt, index) => (
        <ExcerptText key={index} excerpt={excerpt} />
      ))}
    </AppText>
  </View>
);

const DifferenceList = ({ localText, serverText }: Conflict) => {
  const styles = useStyles();
  const groups = useMemo(
    () => groupDifferences(localText, findDifferences(localText, serverText)),
    [localText, serverText],
  );
  return groups.map((group, index) => (
    <View key={index} style={styles.difference}>
      <VersionExcerpt
        label={t('common.conflict.local')}
        text={localText}
        ranges={group.map(({ first }) => first)}
      />
      <VersionExcerpt
        label={t('common.conflict.server')}
        text={serverText}
        ranges={group.map(({ second }) => second)}
      />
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
