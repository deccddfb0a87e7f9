import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ExcerptText } from '../../../components/ExcerptText';
import { Notice } from '../../../components/Notice';
import { SkeletonList } from '../../../components/Skeleton';
import { Touchable } from '../../../components/Touchable';
import {
  applyChanges,
  compareCandidate,
  getExcerpt,
  type TextChange,
} from '../../../domain/proofreading';
import { useExtraction } from '../../../hooks/queries/useExtraction';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useUserServices } from '../../../services/appServices';
import { sizes, spacing, useTheme } from '../../../theme';
import type { Proofreader } from '../useProofreader';

interface ChangeRowProps {
  text: string;
  change: TextChange;
  isChecked: boolean;
  onToggle: () => void;
}

const ChangeRow = ({ text, change, isChecked, onToggle }: ChangeRowProps) => {
  const { colors } = useTheme();
  const excerpt = getExcerpt(text, change);
  const wording = { before: excerpt.text, after: change.replacement.trim() };
  const editKind = wording.after === '' ? 'remove' : 'replace';
  const Icon = isChecked ? SquareCheck : Square;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={t(`pageReview.candidate.${wording.before === '' ? 'add' : editKind}`, wording)}
      onPress={onToggle}
      style={styles.change}
    >
      <Icon size={24} color={isChecked ? colors.text : colors.borderStrong} />
      <View style={styles.fill}>
        <ExcerptText excerpt={excerpt} replacement={change.replacement} />
      </View>
    </Touchable>
  );
};

interface CandidateSheetProps {
  pageId: string;
  /** The extraction to compare with the text; the sheet is hidden without one. */
  candidateId: string | undefined;
  proofreader: Proofreader;
  onClose: () => void;
}

/** Lists what a new reading would change, and applies the changes that stay ticked. */
export const CandidateSheet = ({
  pageId,
  candidateId,
  proofreader,
  onClose,
}: CandidateSheetProps) => {
  const { pages } = useUserServices();
  const { text, extraction, vocabulary } = proofreader;
  const { data: candidate, error, refetch } = useExtraction(candidateId);
  const comparison = useMemo(
    () => candidate && compareCandidate(text, extraction, candidate, vocabulary),
    [text, extraction, candidate, vocabulary],
  );
  const [declined, setDeclined] = useState<readonly TextChange[]>([]);

  const changes = comparison?.changes ?? [];
  const accepted = changes.filter(change => !declined.includes(change));
  const hasNewPhoto = candidate !== undefined && candidate.imageKey !== extraction?.imageKey;

  const toggleChange = (change: TextChange) =>
    setDeclined(
      declined.includes(change)
        ? declined.filter(other => other !== change)
        : [...declined, change],
    );

  const acceptCandidate = () => {
    const offset = accepted[0]?.start ?? 0;
    proofreader.editText(applyChanges(text, accepted), { offset, candidate });
    onClose();
  };

  const dismissCandidate = () => {
    pages.updatePage(pageId, { dismissedExtractionId: candidateId });
    onClose();
  };

  const canAccept = accepted.length > 0 || hasNewPhoto;
  const footer = comparison && (
    <>
      {canAccept && (
        <Button
          label={
            accepted.length > 0
              ? t('pageReview.candidate.apply', { count: accepted.length })
              : t('pageReview.candidate.usePhoto')
          }
          onPress={acceptCandidate}
        />
      )}
      <Button
        label={t('pageReview.candidate.dismiss')}
        variant={canAccept ? 'plain' : 'primary'}
        onPress={dismissCandidate}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible={candidateId !== undefined}
      onClose={onClose}
      title={t('pageReview.candidate.title')}
      subtitle={
        changes.length > 0
          ? t('pageReview.candidate.changeCount', { count: changes.length })
          : undefined
      }
      footer={footer}
    >
      {error && (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: () => refetch() }}
        />
      )}
      {!comparison && !error && <SkeletonList rowCount={1} />}
      {comparison && changes.length === 0 && (
        <AppText variant="paragraph" color="textSecondary">
          {t('pageReview.candidate.noChanges')}
        </AppText>
      )}
      {comparison && comparison.protectedWordCount > 0 && (
        <Notice
          tone="success"
          icon={ShieldCheck}
          message={t('pageReview.candidate.protected', { count: comparison.protectedWordCount })}
        />
      )}
      {changes.map(change => (
        <ChangeRow
          key={change.start}
          text={text}
          change={change}
          isChecked={!declined.includes(change)}
          onToggle={() => toggleChange(change)}
        />
      ))}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  change: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fill: { flex: 1 },
});
