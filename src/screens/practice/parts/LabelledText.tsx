import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

const MAX_UNCOLLAPSED_LENGTH = 600;
const COLLAPSED_LINE_COUNT = 8;

/** The learner's or the page's words under a label. A long text starts collapsed. */
export const LabelledText = ({ label, text }: { label: string; text: string }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <View style={styles.block}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="reading" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </AppText>
      {isCollapsed && (
        <Button
          label={t('practice.result.showAll')}
          variant="plain"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ block: { gap: spacing.xs } });
