import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';

const MAX_WINDOW_HEIGHT_FRACTION = 0.2;

interface QuotePanelProps {
  quotes: string[];
  shownIndex: number;
  isHighlighted: boolean;
  hasTextChanged: boolean;
  onShow: (index: number) => void;
}

/** One quote as text, with arrows to step through the others. */
export const QuotePanel = ({
  quotes,
  shownIndex,
  isHighlighted,
  hasTextChanged,
  onShow,
}: QuotePanelProps) => {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  if (quotes.length === 0) {
    return null;
  }
  const hasSeveral = quotes.length > 1;
  const singleLabel = t(isHighlighted ? 'source.highlighted' : 'source.quoted');

  return (
    <ActionBar
      accessory={hasTextChanged && <Notice tone="warning" message={t('source.changed')} />}
    >
      <View style={styles.panel}>
        <View style={styles.header}>
          <AppText variant="label" color="textSecondary" style={styles.label}>
            {hasSeveral
              ? t('source.position', { position: shownIndex + 1, count: quotes.length })
              : singleLabel}
          </AppText>
          {hasSeveral && (
            <View style={styles.arrows}>
              <IconButton
                icon={ChevronLeft}
                label={t('source.previous')}
                disabled={shownIndex === 0}
                onPress={() => onShow(shownIndex - 1)}
              />
              <IconButton
                icon={ChevronRight}
                label={t('source.next')}
                disabled={shownIndex === quotes.length - 1}
                onPress={() => onShow(shownIndex + 1)}
              />
            </View>
          )}
        </View>
        <ScrollView key={shownIndex} alwaysBounceVertical={false} style={{ maxHeight }}>
          <AppText selectable variant="excerpt" style={styles.quote}>
            {quotes[shownIndex]}
          </AppText>
        </ScrollView>
      </View>
    </ActionBar>
  );
};

const useStyles = createThemedStyles(colors => ({
  panel: { flex: 1, gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  arrows: { flexDirection: 'row', marginVertical: -spacing.sm, marginRight: -spacing.sm },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.accent },
}));
