import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { layoutStyles } from '../../../components/layoutStyles';
import type { ItemForm } from '../../../domain/practice/itemForm';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { MODE_APPEARANCES } from '../modes';
import { PageChips } from '../parts/PageChips';
import { useApprovedPages } from '../parts/useApprovedPages';
import { getItemKindName, listWritableKinds } from './itemKinds';

interface NewItemChoicesProps {
  chapterId: string;
  form: ItemForm;
  onChange: (changes: Partial<ItemForm>) => void;
}

/** The kind and the page, which are fixed once the item is saved. */
export const NewItemChoices = ({ chapterId, form, onChange }: NewItemChoicesProps) => {
  const pages = useApprovedPages(chapterId);
  return (
    <>
      <View style={styles.group}>
        <AppText variant="label">{t('practice.editor.kind')}</AppText>
        <View style={layoutStyles.wrappingRow}>
          {listWritableKinds().map(mode => (
            <Chip
              key={mode}
              icon={MODE_APPEARANCES[mode].icon}
              label={getItemKindName(mode)}
              isSelected={mode === form.mode}
              onPress={() => onChange({ mode })}
            />
          ))}
        </View>
      </View>
      <View style={styles.group}>
        <AppText variant="label">{t('practice.editor.page')}</AppText>
        <PageChips pages={pages} pageId={form.pageId} onChange={pageId => onChange({ pageId })} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({ group: { gap: 6, marginBottom: spacing.xs } });
