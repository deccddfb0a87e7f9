import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { t } from '../../../i18n';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { changeImageFraction, useImageFraction, usePaneArrangement } from './paneLayoutStore';

const DIVIDER_THICKNESS = 20;
const ACCESSIBILITY_STEP = 0.1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SplitPanesProps {
  imagePane: ReactNode;
  /** The text pane. */
  children: ReactNode;
}

export const SplitPanes = ({ imagePane, children }: SplitPanesProps) => {
  const styles = useStyles();
  const { isSideBySide } = usePaneArrangement();
  const { imageFraction } = useImageFraction();
  const [length, setLength] = useState(1);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(2)
        .onChange(({ changeX, changeY }) =>
          changeImageFraction(isSideBySide, (isSideBySide ? changeX : changeY) / length),
        ),
    [isSideBySide, length],
  );

  return (
    <View
      style={[styles.panes, isSideBySide && styles.row]}
      onLayout={({ nativeEvent: { layout } }) =>
        setLength(Math.max(isSideBySide ? layout.width : layout.height, 1))
      }
    >
      <View style={[isSideBySide ? styles.leftImage : styles.topImage, { flex: imageFraction }]}>
        {imagePane}
      </View>
      <GestureDetector gesture={drag}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('pageReview.divider')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(imageFraction * 100)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            changeImageFraction(
              isSideBySide,
              actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP,
            )
          }
          style={[styles.divider, isSideBySide ? styles.verticalDivider : styles.horizontalDivider]}
        >
          <View style={[styles.grip, isSideBySide && styles.verticalGrip]} />
        </View>
      </GestureDetector>
      <View style={[styles.textPane, { flex: 1 - imageFraction }]}>{children}</View>
    </View>
  );
};

// The divider is a full touch target, which overlaps the image's edge to take less room.
const DIVIDER_OVERLAP = sizes.touchTarget - DIVIDER_THICKNESS;
const DIVIDER_LENGTH = 2 * sizes.touchTarget;

const useStyles = createThemedStyles(colors => ({
  panes: { flex: 1 },
  row: { flexDirection: 'row' },
  topImage: { marginHorizontal: spacing.md },
  leftImage: { marginLeft: spacing.sm, marginBottom: spacing.sm },
  textPane: { minWidth: 0, minHeight: 0 },
  divider: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  horizontalDivider: {
    width: DIVIDER_LENGTH,
    height: sizes.touchTarget,
    marginTop: -DIVIDER_OVERLAP,
    paddingTop: DIVIDER_OVERLAP,
  },
  verticalDivider: {
    width: sizes.touchTarget,
    height: DIVIDER_LENGTH,
    marginLeft: -DIVIDER_OVERLAP,
    paddingLeft: DIVIDER_OVERLAP,
  },
  grip: {
    width: 40,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.borderStrong,
    opacity: 0.5,
  },
  verticalGrip: { width: 5, height: 40 },
}));
