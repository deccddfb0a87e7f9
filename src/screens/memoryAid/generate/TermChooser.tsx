import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { ScrollBody } from '../../../components/ScrollBody';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../components/Toast';
import { AID_LIMITS } from '../../../domain/memoryAid/aidText';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { Schemas } from '../../../services/api';
import { radii, sizes, spacing } from '../../../theme';
import { isDraftableTerm, type AidGenerator } from './useAidGenerator';

const { minDraftTermCount, maxDraftTermCount } = AID_LIMITS;
const SKELETON_CHIP_WIDTHS = [96, 132, 84, 120, 100, 76, 140, 92];

const OwnTermField = ({ onAdd }: { onAdd: (term: string) => boolean }) => {
  const [text, setText] = useState('');
  const term = text.trim();
  const addTerm = () => isDraftableTerm(term) && onAdd(term) && setText('');
  return (
    <TextField
      label={t('memoryAid.generate.ownTerm')}
      placeholder={t('memoryAid.generate.ownTerm')}
      isLabelHidden
      autoCapitalize="none"
      submitBehavior="submit"
      maxLength={AID_LIMITS.draftTermLength}
      value={text}
      onChangeText={setText}
      onSubmitEditing={addTerm}
      trailing={
        <IconButton
          icon={Plus}
          label={t('memoryAid.generate.addTerm')}
          disabled={!isDraftableTerm(term)}
          onPress={addTerm}
        />
      }
    />
  );
};

const SectionTitle = ({ title }: { title: string }) => (
  <AppText role="heading" variant="subheading" style={styles.sectionTitle}>
    {title}
  </AppText>
);

interface TermsHeaderProps {
  passage?: string;
  onChangePassage: () => void;
}

const TermsHeader = ({ passage, onChangePassage }: TermsHeaderProps) => (
  <>
    {passage && (
      <Card style={styles.passageCard}>
        <AppText variant="excerpt" numberOfLines={3} style={layoutStyles.fill}>
          {passage}
        </AppText>
        <Button
          label={t('memoryAid.generate.changePassage')}
          size="compact"
          variant="secondary"
          onPress={onChangePassage}
        />
      </Card>
    )}
    <SectionTitle title={t(`memoryAid.generate.${passage ? 'passageTerms' : 'keyTerms'}`)} />
  </>
);

export const TermChooserSkeleton = (props: TermsHeaderProps) => (
  <View style={layoutStyles.content}>
    <TermsHeader {...props} />
    <SkeletonGroup style={layoutStyles.wrappingRow}>
      {SKELETON_CHIP_WIDTHS.map(width => (
        <Skeleton key={width} width={width} height={sizes.touchTarget} radius={radii.round} />
      ))}
    </SkeletonGroup>
  </View>
);

interface TermChooserProps {
  suggestions: Schemas['MemoryAidTerms'];
  generator: AidGenerator;
  onChangePassage: () => void;
}

export const TermChooser = ({ suggestions, generator, onChangePassage }: TermChooserProps) => {
  const { terms, passage } = generator.choice;
  const setTerms = (nextTerms: string[]) => generator.changeChoice({ terms: nextTerms });
  const canGenerate = terms.length >= minDraftTermCount;

  const preselectPassageTerms = useEffectEvent(() => {
    if (passage && terms.length === 0) {
      setTerms(suggestions.lists[0] ?? suggestions.terms);
    }
  });
  useEffect(() => preselectPassageTerms(), []);

  const addTerm = (term: string) => {
    const isBelowLimit = terms.length < maxDraftTermCount;
    if (isBelowLimit) {
      setTerms([...new Set([...terms, term])]);
    } else {
      showToast({ message: t('memoryAid.generate.termLimit', { count: maxDraftTermCount }) });
    }
    return isBelowLimit;
  };

  const renderTerm = (term: string) => {
    const number = terms.indexOf(term) + 1;
    return (
      <Chip
        key={term}
        label={number > 0 ? `${number}. ${term}` : term}
        isSelected={number > 0}
        onPress={() =>
          number > 0 ? setTerms(terms.filter(other => other !== term)) : addTerm(term)
        }
      />
    );
  };

  const renderList = (list: string[]) => {
    const isChosen = list.join() === terms.join();
    return (
      <Card key={list.join()} onPress={() => setTerms(list)} style={styles.listCard}>
        <IconTile
          icon={isChosen ? ListChecks : List}
          tone={isChosen ? 'highlight' : 'neutral'}
          size={36}
        />
        <AppText variant="excerpt" style={layoutStyles.fill}>
          {list.join(' · ')}
        </AppText>
      </Card>
    );
  };

  const offeredTerms = [...new Set([...suggestions.terms, ...terms])];
  const status = generator.errorCode ? (
    <Notice tone="error" message={getErrorMessage(generator.errorCode)} />
  ) : (
    <AppText variant="label" align="center" aria-live="polite">
      {canGenerate
        ? t('memoryAid.generate.chosen', { count: terms.length })
        : t('memoryAid.generate.chooseMore', { min: minDraftTermCount, max: maxDraftTermCount })}
    </AppText>
  );

  return (
    <>
      <ScrollBody>
        <TermsHeader passage={passage} onChangePassage={onChangePassage} />
        {offeredTerms.length === 0 && <Notice message={t('memoryAid.generate.noTerms')} />}
        <View style={layoutStyles.wrappingRow}>{offeredTerms.map(renderTerm)}</View>
        <OwnTermField onAdd={addTerm} />
        {suggestions.lists.length > 0 && <SectionTitle title={t('memoryAid.generate.lists')} />}
        {suggestions.lists.map(renderList)}
      </ScrollBody>
      <ActionBar accessory={status}>
        {terms.length > 0 && (
          <Button
            label={t('memoryAid.generate.clear')}
            variant="secondary"
            onPress={() => setTerms([])}
          />
        )}
        <Button
          label={t('memoryAid.generate.start')}
          icon={Sparkles}
          disabled={!canGenerate}
          onPress={generator.startJob}
          style={layoutStyles.fill}
        />
      </ActionBar>
    </>
  );
};

const styles = StyleSheet.create({
  sectionTitle: { marginTop: spacing.xs, marginLeft: spacing.xs },
  passageCard: { ...layoutStyles.row, paddingVertical: spacing.md, paddingRight: spacing.md },
  listCard: { ...layoutStyles.row, padding: spacing.md },
});
