import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { Touchable } from '../../../components/Touchable';
import { isFailedAttempt } from '../../../domain/practice/practiceRules';
import type { Attempt } from '../../../hooks/usePractice';
import { useRecord, useRecordState } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { useUserServices } from '../../../services/appServices';
import { getErrorEntryId } from '../../../store/actions/createPracticeActions';
import { selectErrorItemIds } from '../../../store/practiceSelectors';
import { sizes, spacing, useTheme } from '../../../theme';
import { NoteField } from '../../notebook/NoteField';

const ErrorEntryCard = ({ entryId }: { entryId: string }) => {
  const { colors } = useTheme();
  const { practice } = useUserServices();
  const entry = useRecord('errorEntries', entryId);
  if (!entry) {
    return null;
  }
  return (
    <Card style={layoutStyles.stack}>
      <Touchable
        role="switch"
        aria-checked={!entry.isDismissed}
        onPress={() => practice.updateErrorEntry(entryId, { isDismissed: !entry.isDismissed })}
        style={[layoutStyles.row, styles.switchRow]}
      >
        <IconTile icon={NotebookPen} size={36} />
        <AppText variant="subheading" style={layoutStyles.fill}>
          {t('practice.result.addToNotebook')}
        </AppText>
        {/* The whole row is the control, because a native switch is under 44 points high. */}
        <View aria-hidden pointerEvents="none">
          <Switch
            value={!entry.isDismissed}
            trackColor={{ false: colors.borderStrong, true: colors.success }}
            thumbColor={colors.onInverse}
          />
        </View>
      </Touchable>
      {!entry.isDismissed && <NoteField entryId={entryId} />}
    </Card>
  );
};

const ResolveNotice = ({ itemId }: { itemId: string }) => {
  const { practice } = useUserServices();
  const hasOpenError = useRecordState(({ tables }) =>
    selectErrorItemIds(tables.errorEntries).has(itemId),
  );
  const action = {
    label: t('practice.result.markResolved'),
    onPress: () => practice.setItemResolved(itemId, true),
  };
  const message = t('practice.result.inNotebook');
  return (
    hasOpenError && <Notice tone="success" icon={NotebookPen} message={message} action={action} />
  );
};

/** A failed attempt's notebook entry or, after a pass, the offer to resolve the earlier ones. */
export const NotebookCard = ({ attempt }: { attempt: Attempt }) =>
  isFailedAttempt(attempt) ? (
    <ErrorEntryCard entryId={getErrorEntryId(attempt.id)} />
  ) : (
    <ResolveNotice itemId={attempt.itemId} />
  );

const styles = StyleSheet.create({
  switchRow: { minHeight: sizes.touchTarget, marginVertical: -spacing.xs },
});
