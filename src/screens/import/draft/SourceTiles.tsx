import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import type { ImportSource } from '../../../navigation/routes';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import { SOURCE_ICONS } from './sourceIcons';

const SOURCES: ImportSource[] = ['camera', 'photos', 'pdf'];

interface SourceTilesProps {
  selectedSource: ImportSource;
  onPress: (source: ImportSource) => void;
}

export const SourceTiles = ({ selectedSource, onPress }: SourceTilesProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {SOURCES.map(source => {
        const Icon = SOURCE_ICONS[source];
        const isSelected = source === selectedSource;
        return (
          <Touchable
            key={source}
            aria-selected={isSelected}
            onPress={() => onPress(source)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <Icon size={26} color={isSelected ? colors.iconOnPrimary : colors.text} />
            <AppText
              variant="subheading"
              color={isSelected ? 'onPrimary' : 'text'}
              numberOfLines={1}
            >
              {t(`import.sources.${source}.name`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: 10 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.shadowStrong}`,
  },
}));
