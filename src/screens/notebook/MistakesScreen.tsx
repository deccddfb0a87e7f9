import { View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/Skeleton';
import { TitleBar } from '../../components/TitleBar';
import { formatLocalDate } from '../../domain/review/localDate';
import { useAttempt, usePracticeItem, type PracticeItem } from '../../hooks/usePractice';
import { useRecord } from '../../hooks/useRecords';
import { t } from '../../i18n';
import type { SignedInScreenProps } from '../../navigation/routes';
import { useLeaveWhenDeleted } from '../../navigation/useLeaveWhenDeleted';
import { ItemSourceLink } from '../practice/parts/ItemSourceLink';
import { LabelledText } from '../practice/parts/LabelledText';
import { ScorePill } from '../practice/parts/ScorePill';
import { ComparisonCard } from '../practice/result/ComparisonCard';
import { FeedbackCard } from '../practice/result/FeedbackCard';
import { DiffView } from '../recall/DiffView';
import type { Mistake } from './groupMistakes';
import { MistakeActions } from './MistakeActions';
import { NoteField } from './NoteField';
import { useMistakeGroups } from './useMistakeGroups';

const MistakeHeading = ({ mistake: { attempt } }: { mistake: Mistake }) => {
  const details = [
    formatLocalDate(attempt.localDate, 'D MMMM'),
    t(`practice.modes.${attempt.mode}.name`),
  ];
  return (
    <View style={layoutStyles.row}>
      <AppText variant="label" style={layoutStyles.fill}>
        {details.join(' · ')}
      </AppText>
      <ScorePill score={attempt.score} />
    </View>
  );
};

const LatestMistake = ({ item, mistake }: { item: PracticeItem; mistake: Mistake }) => {
  const attempt = useAttempt(mistake.attempt.id);
  if (!attempt) {
    return <SkeletonList rowCount={2} />;
  }
  const heading = <MistakeHeading mistake={mistake} />;
  return (
    <>
      {attempt.diff ? (
        <Card style={layoutStyles.stack}>
          {heading}
          <DiffView diff={attempt.diff} />
          <ItemSourceLink item={item} />
        </Card>
      ) : (
        <ComparisonCard item={item} attempt={attempt} heading={heading} />
      )}
      <Card>
        <NoteField entryId={mistake.entry.id} />
      </Card>
      <FeedbackCard attempt={attempt} />
    </>
  );
};

const EarlierMistake = ({ mistake }: { mistake: Mistake }) => {
  const answer = useAttempt(mistake.attempt.id)?.confirmedText;
  return (
    <Card style={layoutStyles.stack}>
      <MistakeHeading mistake={mistake} />
      {answer ? <LabelledText label={t('practice.answer.label')} text={answer} /> : null}
      <NoteField entryId={mistake.entry.id} />
    </Card>
  );
};

/** One item's mistakes: the latest beside its source, then the earlier ones. */
export const MistakesScreen = ({ route }: SignedInScreenProps<'Mistakes'>) => {
  const { itemId } = route.params;
  const group = useMistakeGroups().find(candidate => candidate.itemId === itemId);
  const item = usePracticeItem(itemId);
  const chapter = useRecord('chapters', group?.chapterId);
  useLeaveWhenDeleted(!group);

  if (!group) {
    return null;
  }
  const [latestMistake, ...earlierMistakes] = group.mistakes;
  return (
    <Screen header={<TitleBar title={t('notebook.title')} subtitle={chapter?.title} />}>
      <ScrollBody>
        {item && <LatestMistake key={latestMistake.entry.id} item={item} mistake={latestMistake} />}
        {earlierMistakes.length > 0 && <SectionHeader title={t('notebook.earlierMistakes')} />}
        {earlierMistakes.map(mistake => (
          <EarlierMistake key={mistake.entry.id} mistake={mistake} />
        ))}
      </ScrollBody>
      <ActionBar>
        <MistakeActions group={group} />
      </ActionBar>
    </Screen>
  );
};
