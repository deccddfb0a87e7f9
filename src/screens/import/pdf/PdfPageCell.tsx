import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PageThumbnail } from '../../../components/PageThumbnail';
import { Skeleton } from '../../../components/Skeleton';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import { PAGE_ASPECT_RATIO } from '../useGridLayout';
import { usePdfPreview, type PdfAccess } from './usePdfPreview';

interface PdfPageCellProps {
  access: PdfAccess;
  pageIndex: number;
  pageCount: number;
  label: string;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

export const PdfPageCell = ({
  access,
  pageIndex,
  pageCount,
  label,
  width,
  isSelected,
  onPress,
}: PdfPageCellProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const preview = usePdfPreview(access, pageIndex, pageCount);

  return (
    <Touchable
      role="checkbox"
      aria-label={t('import.pdf.page', { label })}
      aria-checked={isSelected}
      onPress={() => {
        onPress();
        if (preview.isError) {
          void preview.refetch();
        }
      }}
      style={{ width }}
    >
      <PageThumbnail uri={preview.data} aspectRatio={PAGE_ASPECT_RATIO}>
        {preview.isPending && <Skeleton height="100%" style={StyleSheet.absoluteFill} />}
      </PageThumbnail>
      <View style={[styles.overlay, isSelected && styles.selectedOverlay]}>
        <View style={[styles.badge, isSelected && styles.selectedBadge]}>
          {isSelected && <Check size={13} strokeWidth={3} color={colors.onAccent} />}
          <AppText
            variant="badge"
            color={isSelected ? 'onAccent' : 'onImageOverlay'}
            numberOfLines={1}
          >
            {label}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    borderRadius: radii.medium,
  },
  selectedOverlay: { padding: spacing.sm - 3, borderWidth: 3, borderColor: colors.accent },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.imageOverlay,
  },
  selectedBadge: { backgroundColor: colors.accent },
}));
