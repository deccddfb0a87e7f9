import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { layoutStyles } from '../../../components/layoutStyles';
import { Pill } from '../../../components/Pill';
import { Skeleton } from '../../../components/Skeleton';
import { useConflictingDetail } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { radii } from '../../../theme';
import { AID_TYPE_ICONS } from '../aidTypes';
import { getAidTitle, useMemoryAid, type MemoryAid } from '../useMemoryAid';

const getPreview = ({ body, terms, pairs, loci }: MemoryAid) =>
  body.replace(/\s+/g, ' ') ||
  loci.map(locus => locus.place || locus.item).join(' › ') ||
  [...terms, ...pairs.map(pair => pair.term || pair.cue)].join(' · ');

export const AidCard = ({ aidId }: { aidId: string }) => {
  const navigation = useNavigation();
  const aid = useMemoryAid(aidId);
  const hasConflict = useConflictingDetail('memoryAids', aidId) !== undefined;

  if (!aid) {
    return <Skeleton height={112} radius={radii.card} />;
  }
  const count = aid.terms.length + aid.pairs.length + aid.loci.length;
  const preview = getPreview(aid);
  return (
    <Card onPress={() => navigation.navigate('MemoryAid', { aidId })} style={layoutStyles.stack}>
      <View style={layoutStyles.row}>
        <IconTile {...AID_TYPE_ICONS[aid.type]} />
        <View style={layoutStyles.texts}>
          <AppText variant="subheading" numberOfLines={2}>
            {getAidTitle(aid)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`memoryAid.types.${aid.type}.name`)}
            {count > 0 && ` · ${t(`memoryAid.types.${aid.type}.rowCount`, { count })}`}
          </AppText>
        </View>
        {hasConflict && <Pill tone="warning" label={t('memoryAid.conflict.badge')} />}
      </View>
      {preview !== '' && (
        <AppText variant="excerpt" numberOfLines={2}>
          {preview}
        </AppText>
      )}
    </Card>
  );
};
