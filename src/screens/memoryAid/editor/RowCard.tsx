import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import type { AidRow } from '../../../domain/memoryAid/aidForm';
import { AID_LIMITS, type AidType } from '../../../domain/memoryAid/aidText';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { InlineField } from './InlineField';

interface RowCardProps {
  type: AidType;
  row: AidRow;
  number: number;
  /** Names the row for screen readers. */
  title: string;
  dragHandle: ReactNode;
  autoFocus: boolean;
  onChange: (changes: Partial<AidRow>) => void;
  onRemove: () => void;
}

export const RowCard = ({ type, row, number, onChange, ...props }: RowCardProps) => {
  const hasCue = type === 'association' || type === 'palace';
  return (
    <Card style={styles.card}>
      <View style={[styles.fields, !hasCue && styles.singleField]}>
        <InlineField
          label={t(`memoryAid.types.${type}.nameLabel`, { number })}
          placeholder={t(`memoryAid.types.${type}.namePlaceholder`)}
          variant="subheading"
          isSingleParagraph
          autoFocus={props.autoFocus}
          maxLength={AID_LIMITS.lineLength}
          value={row.name}
          onChangeText={name => onChange({ name })}
          style={hasCue && styles.nameAboveCue}
        />
        {hasCue && (
          <InlineField
            label={t(`memoryAid.editor.${type}.cueLabel`, { number })}
            placeholder={t(`memoryAid.editor.${type}.cuePlaceholder`)}
            variant="excerpt"
            maxLength={AID_LIMITS.paragraphLength}
            value={row.cue}
            onChangeText={cue => onChange({ cue })}
            style={styles.cue}
          />
        )}
        {type === 'association' && (
          <InlineField
            label={t('memoryAid.editor.meaningLabel', { number })}
            placeholder={t('memoryAid.editor.meaningPlaceholder')}
            variant="caption"
            maxLength={AID_LIMITS.paragraphLength}
            value={row.meaning}
            onChangeText={meaning => onChange({ meaning })}
          />
        )}
      </View>
      <View style={hasCue ? styles.buttonColumn : styles.buttonRow}>
        {props.dragHandle}
        <IconButton
          icon={X}
          iconSize={20}
          color="textSecondary"
          label={t('memoryAid.editor.removeRow', { name: props.title })}
          onPress={props.onRemove}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 0, paddingRight: spacing.xs },
  fields: { flex: 1, paddingBottom: 6 },
  // Takes the card's top padding into its touch target, which keeps the two texts close.
  nameAboveCue: { paddingTop: 19, paddingBottom: spacing.xs },
  cue: { paddingTop: 0, paddingBottom: spacing.sm },
  singleField: { paddingTop: 6 },
  buttonColumn: { paddingVertical: 6 },
  buttonRow: { flexDirection: 'row', alignItems: 'center' },
});
