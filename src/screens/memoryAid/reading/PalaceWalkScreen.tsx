import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { layoutStyles } from '../../../components/layoutStyles';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { TitleBar } from '../../../components/TitleBar';
import { useRecord } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import type { SignedInScreenProps } from '../../../navigation/routes';
import { useLeaveWhenDeleted } from '../../../navigation/useLeaveWhenDeleted';
import type { Schemas } from '../../../services/api';
import { radii, spacing, useTheme } from '../../../theme';
import { getAidTitle, useMemoryAid } from '../useMemoryAid';
import { Answer } from './Answer';

const LocusCard = ({ place, item }: Schemas['Locus']) => {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.place}>
        <IconTile icon={MapPin} tone="violet" size={56} />
        <AppText role="heading" variant="title" align="center" aria-live="polite">
          {place}
        </AppText>
        <AppText variant="paragraph" color="textSecondary" align="center">
          {t(item ? 'memoryAid.walk.question' : 'memoryAid.walk.noItem')}
        </AppText>
      </View>
      {item !== '' && (
        <Answer name={place} isHidden coverStyle={styles.itemArea}>
          <View style={[styles.itemArea, { backgroundColor: colors.violetTint }]}>
            <AppText variant="reading" align="center">
              {item}
            </AppText>
          </View>
        </Answer>
      )}
    </Card>
  );
};

export const PalaceWalkScreen = ({ navigation, route }: SignedInScreenProps<'PalaceWalk'>) => {
  const { aidId } = route.params;
  const aid = useMemoryAid(aidId);
  const [index, setIndex] = useState(0);
  useLeaveWhenDeleted(!useRecord('memoryAids', aidId));

  if (!aid) {
    return null;
  }
  const locus = aid.loci[index];
  const total = aid.loci.length;
  const position = t('memoryAid.walk.position', { number: index + 1, total });
  const header = <TitleBar title={getAidTitle(aid)} subtitle={locus && position} />;

  if (!locus) {
    return (
      <Screen header={header}>
        <EmptyState
          drawing="cards"
          icon={Flag}
          title={t('memoryAid.walk.endTitle')}
          message={t('memoryAid.walk.endMessage')}
        />
        <ActionBar>
          <Button label={t('common.done')} variant="secondary" onPress={navigation.goBack} />
          <Button
            label={t('memoryAid.walk.again')}
            onPress={() => setIndex(0)}
            style={layoutStyles.fill}
          />
        </ActionBar>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <ScrollView contentContainerStyle={[layoutStyles.content, styles.content]}>
        <ProgressBar fraction={(index + 1) / total} label={position} />
        <LocusCard key={index} {...locus} />
      </ScrollView>
      <ActionBar>
        <Button
          label={t('memoryAid.walk.previous')}
          variant="secondary"
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <Button
          label={t(index === total - 1 ? 'memoryAid.walk.finish' : 'memoryAid.walk.next')}
          onPress={() => setIndex(index + 1)}
          style={layoutStyles.fill}
        />
      </ActionBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg },
  card: { flexGrow: 1, gap: spacing.lg },
  place: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  itemArea: {
    minHeight: '45%',
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radii.medium,
  },
});
