import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Footprints from 'lucide-react-native/icons/footprints';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ComponentType } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { AiWarning } from '../../../components/AiWarning';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { layoutStyles } from '../../../components/layoutStyles';
import { Screen } from '../../../components/Screen';
import { SkeletonList } from '../../../components/Skeleton';
import { TitleBar } from '../../../components/TitleBar';
import { isBlankAidText, type AidType } from '../../../domain/memoryAid/aidText';
import { useRecord } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import type { SignedInScreenProps } from '../../../navigation/routes';
import { useLeaveWhenDeleted } from '../../../navigation/useLeaveWhenDeleted';
import { spacing } from '../../../theme';
import { AID_TYPE_ICONS } from '../aidTypes';
import { AidConflict } from '../parts/AidConflict';
import { DeleteAidButton } from '../parts/DeleteAidButton';
import { getAidTitle, useMemoryAid } from '../useMemoryAid';
import { AssociationView } from './AssociationView';
import { MnemonicView } from './MnemonicView';
import { PalaceView } from './PalaceView';
import { StoryView } from './StoryView';
import type { AidViewProps } from './types';

const AID_VIEWS: Record<AidType, ComponentType<AidViewProps>> = {
  mnemonic: MnemonicView,
  story: StoryView,
  association: AssociationView,
  palace: PalaceView,
};

export const MemoryAidScreen = ({ navigation, route }: SignedInScreenProps<'MemoryAid'>) => {
  const { aidId } = route.params;
  const summary = useRecord('memoryAids', aidId);
  const aid = useMemoryAid(aidId);
  const chapter = useRecord('chapters', summary?.chapterId);
  const [isTesting, setIsTesting] = useState(false);
  useLeaveWhenDeleted(!summary);

  if (!aid) {
    return <Screen header={<TitleBar />}>{summary && <SkeletonList />}</Screen>;
  }
  const { chapterId, type } = aid;
  const AidView = AID_VIEWS[type];
  const canTest = aid.terms.length + aid.pairs.length > 0;
  const canWalk = aid.loci.length > 0;

  const openEditor = () => {
    setIsTesting(false);
    navigation.navigate('MemoryAidEditor', { chapterId, type, aidId });
  };

  const header = (
    <TitleBar
      title={t(`memoryAid.types.${type}.name`)}
      subtitle={chapter?.title}
      actions={<DeleteAidButton aidId={aidId} title={getAidTitle(aid)} />}
    />
  );
  return (
    <Screen header={header}>
      <ScrollView contentContainerStyle={[layoutStyles.content, styles.content]}>
        <AidConflict aidId={aidId} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {getAidTitle(aid)}
        </AppText>
        {isBlankAidText({ ...aid, title: '' }) ? (
          <EmptyState
            drawing="cards"
            icon={AID_TYPE_ICONS[type].icon}
            title={t('memoryAid.reading.emptyTitle')}
            message={t('memoryAid.reading.emptyMessage')}
          />
        ) : (
          // The key covers the answers again for each test.
          <AidView key={String(isTesting)} text={aid} isTesting={isTesting} />
        )}
        {aid.isGenerated && <AiWarning />}
      </ScrollView>
      <ActionBar>
        <Button
          label={t('memoryAid.reading.edit')}
          icon={Pencil}
          variant={canTest || canWalk ? 'secondary' : 'primary'}
          onPress={openEditor}
          style={!canTest && !canWalk && layoutStyles.fill}
        />
        {canTest && (
          <Button
            label={t(isTesting ? 'memoryAid.reading.showAll' : 'memoryAid.reading.test')}
            icon={isTesting ? Eye : EyeOff}
            onPress={() => setIsTesting(!isTesting)}
            style={layoutStyles.fill}
          />
        )}
        {canWalk && (
          <Button
            label={t('memoryAid.walk.start')}
            icon={Footprints}
            onPress={() => navigation.navigate('PalaceWalk', { aidId })}
            style={layoutStyles.fill}
          />
        )}
      </ActionBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  title: { padding: spacing.xs, fontSize: 24, lineHeight: 30 },
});
