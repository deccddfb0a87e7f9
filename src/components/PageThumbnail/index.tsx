import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, useTheme } from '../../theme';
import { FileText } from '../singlePathIcons';

interface PageThumbnailProps {
  /** A local file; a placeholder is drawn while there is none. */
  uri?: string | null;
  /** Clockwise degrees, a multiple of 90. */
  rotation?: number;
  /** Width divided by height. */
  aspectRatio?: number;
  style?: StyleProp<ViewStyle>;
  /** Overlays such as badges and buttons. */
  children?: ReactNode;
}

export const PageThumbnail = ({
  uri,
  rotation = 0,
  aspectRatio = 0.86,
  style,
  children,
}: PageThumbnailProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  // After a quarter turn the image's short side must cover the frame's long side.
  const scale = rotation % 180 === 0 ? 1 : Math.max(aspectRatio, 1 / aspectRatio);

  return (
    <View style={[styles.frame, { aspectRatio }, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityIgnoresInvertColors
          style={[
            StyleSheet.absoluteFill,
            { transform: [{ rotate: `${rotation}deg` }, { scale }] },
          ]}
        />
      ) : (
        <FileText size={24} strokeWidth={1.5} color={colors.borderStrong} />
      )}
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.borderMedium,
    borderRadius: radii.medium,
    backgroundColor: colors.surfaceSubtle,
  },
}));
