import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { Answer } from './Answer';
import type { AidViewProps } from './types';

export const AssociationView = ({ text: { pairs }, isTesting }: AidViewProps) => {
  const styles = useStyles();
  return pairs.map(({ term, cue, meaning }, index) => (
    <Card key={index} style={styles.card}>
      {term !== '' && <AppText variant="heading">{term}</AppText>}
      <Answer name={term} isHidden={isTesting && cue + meaning !== ''}>
        {cue !== '' && (
          <View style={styles.cue}>
            <AppText variant="excerpt">{cue}</AppText>
          </View>
        )}
        {meaning !== '' && (
          <AppText variant="paragraph" color="textSecondary">
            {meaning}
          </AppText>
        )}
      </Answer>
    </Card>
  ));
};

const useStyles = createThemedStyles(colors => ({
  card: { gap: 10 },
  cue: { padding: spacing.md, borderRadius: radii.medium, backgroundColor: colors.tealTint },
}));
