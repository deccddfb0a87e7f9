import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { FileText } from '../../components/singlePathIcons';
import { t } from '../../i18n';
import { spacing } from '../../theme';

const BYTES_PER_KILOBYTE = 1024;

interface PdfCardProps {
  name: string;
  byteCount: number;
  onRemove?: () => void;
  children?: ReactNode;
}

export const PdfCard = ({ name, byteCount, onRemove, children }: PdfCardProps) => {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={FileText} tone="neutral" />
        <View style={styles.texts}>
          <AppText variant="subheading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {kilobytes < BYTES_PER_KILOBYTE
              ? t('import.pdf.kilobytes', { size: kilobytes })
              : t('import.pdf.megabytes', { size: (kilobytes / BYTES_PER_KILOBYTE).toFixed(1) })}
          </AppText>
        </View>
        {onRemove && (
          <IconButton
            icon={X}
            label={t('import.pdf.remove')}
            onPress={onRemove}
            style={styles.remove}
          />
        )}
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  remove: { marginRight: -spacing.md },
});
