import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { deferUntilVisible } from '../../../components/ModalLayer/deferUntilVisible';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import type { Schemas } from '../../../services/api';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';

type Depth = Schemas['TutorDepth'];

const DEPTHS: Depth[] = ['brief', 'standard', 'detailed'];

interface DepthSheetProps {
  depth: Depth;
  isVisible: boolean;
  onChoose: (depth: Depth) => void;
  onClose: () => void;
}

export const DepthSheet = deferUntilVisible(
  ({ depth, isVisible, onChoose, onClose }: DepthSheetProps) => {
    const { colors } = useTheme();
    const styles = useStyles();
    return (
      <BottomSheet title={t('tutor.depth.title')} isVisible={isVisible} onClose={onClose}>
        {DEPTHS.map(option => {
          const isChosen = option === depth;
          const Icon = isChosen ? CircleCheck : Circle;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isChosen}
              onPress={() => {
                onChoose(option);
                onClose();
              }}
              style={[styles.option, isChosen && styles.chosenOption]}
            >
              <View style={styles.texts}>
                <AppText variant="subheading">{t(`tutor.depth.${option}`)}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {t(`tutor.depth.${option}Description`)}
                </AppText>
              </View>
              <Icon size={22} color={isChosen ? colors.text : colors.borderStrong} />
            </Touchable>
          );
        })}
      </BottomSheet>
    );
  },
);

const useStyles = createThemedStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  chosenOption: { borderColor: colors.primary, backgroundColor: colors.warningTint },
  texts: { flex: 1, gap: 2 },
}));
