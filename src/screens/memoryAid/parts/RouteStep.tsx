import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { createThemedStyles, radii, spacing } from '../../../theme';

export const MARKER_SIZE = 34;
const MARKER_TOP = 12;
const LINE_WIDTH = 2;

interface RouteStepProps {
  /** A number or an initial. */
  marker: string;
  isLast?: boolean;
  children: ReactNode;
}

/** One row of an ordered list: a marker, with a line down to the next row's marker. */
export const RouteStep = ({ marker, isLast, children }: RouteStepProps) => {
  const styles = useStyles();
  return (
    <View style={styles.step}>
      {!isLast && <View style={styles.line} />}
      <View style={styles.marker} aria-hidden>
        <AppText variant="label" color="iconOnPrimary" maxFontSizeMultiplier={1.3}>
          {marker}
        </AppText>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  step: { flexDirection: 'row', gap: spacing.md },
  line: {
    position: 'absolute',
    top: MARKER_TOP + MARKER_SIZE,
    bottom: -MARKER_TOP - spacing.md,
    left: (MARKER_SIZE - LINE_WIDTH) / 2,
    width: LINE_WIDTH,
    opacity: 0.3,
    backgroundColor: colors.borderStrong,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginTop: MARKER_TOP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  content: { flex: 1 },
}));
