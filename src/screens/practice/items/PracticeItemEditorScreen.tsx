import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { layoutStyles } from '../../../components/layoutStyles';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SkeletonList } from '../../../components/Skeleton';
import { TitleBar } from '../../../components/TitleBar';
import {
  createItemForm,
  getItemFields,
  validateItemForm,
  type ItemForm,
} from '../../../domain/practice/itemForm';
import { usePracticeItem, type PracticeItem } from '../../../hooks/usePractice';
import { useRecord } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import type { SignedInScreenProps } from '../../../navigation/routes';
import { useLeaveWhenDeleted } from '../../../navigation/useLeaveWhenDeleted';
import { useUserServices } from '../../../services/appServices';
import { ItemSourceLink } from '../parts/ItemSourceLink';
import { LabelledText } from '../parts/LabelledText';
import { useApprovedPages } from '../parts/useApprovedPages';
import { DeleteItemButton } from './DeleteItemButton';
import { ItemFields } from './ItemFields';
import { getItemKindName } from './itemKinds';
import { NewItemChoices } from './NewItemChoices';

interface ItemEditorProps {
  chapterId: string;
  /** Absent for a new item. */
  item?: PracticeItem;
  initialForm: ItemForm;
}

const ItemEditor = ({ chapterId, item, initialForm }: ItemEditorProps) => {
  const navigation = useNavigation();
  const { practice } = useUserServices();
  const [form, setForm] = useState(initialForm);
  const [step, setStep] = useState<'editing' | 'refused' | 'saved'>('editing');
  const promptRef = useRef<TextInput>(null);
  const answerRef = useRef<TextInput>(null);
  const hasPassage = Boolean(item?.passageText);
  const errors = validateItemForm(form, hasPassage);
  const fields = getItemFields(form);
  const hasChanges = JSON.stringify(fields) !== JSON.stringify(getItemFields(initialForm));
  const changeForm = (changes: Partial<ItemForm>) => setForm({ ...form, ...changes });

  // Leaves one render after saving, by when `DiscardGuard` no longer intercepts.
  useEffect(() => {
    if (step === 'saved') {
      navigation.goBack();
    }
  }, [step, navigation]);

  const saveItem = () => {
    if (Object.keys(errors).length > 0) {
      setStep('refused');
      // Focusing scrolls the field, which may be off screen, into view.
      if (errors.prompt || errors.answer) {
        (errors.prompt ? promptRef : answerRef).current?.focus();
      }
      return;
    }
    if (!item) {
      const source = { sourcePageIds: [form.pageId], passageText: '' };
      practice.createItem({ chapterId, mode: form.mode, ...source, ...fields });
    } else if (hasChanges) {
      practice.updateItem(item.id, fields);
    }
    setStep('saved');
  };

  return (
    <>
      <ScrollBody>
        {!item && <NewItemChoices chapterId={chapterId} form={form} onChange={changeForm} />}
        <ItemFields
          form={form}
          errors={step === 'refused' ? errors : {}}
          hasPassage={hasPassage}
          promptRef={promptRef}
          answerRef={answerRef}
          onChange={changeForm}
        />
        {item && !hasPassage && <ItemSourceLink item={item} />}
        {item && hasPassage && (
          <Card style={layoutStyles.stack}>
            <LabelledText label={t('practice.result.source')} text={item.passageText} />
            <ItemSourceLink item={item} />
          </Card>
        )}
      </ScrollBody>
      <ActionBar>
        <Button
          label={t('common.save')}
          disabled={step === 'saved'}
          onPress={saveItem}
          style={layoutStyles.fill}
        />
      </ActionBar>
      <DiscardGuard hasChanges={hasChanges && step !== 'saved'} />
    </>
  );
};

export const PracticeItemEditorScreen = ({ route }: SignedInScreenProps<'PracticeItemEditor'>) => {
  const { chapterId, itemId = '', mode = 'typing', pageId } = route.params;
  const item = usePracticeItem(itemId);
  const editedRecord = useRecord(itemId ? 'practiceItems' : 'chapters', itemId || chapterId);
  const [firstPage] = useApprovedPages(chapterId);
  useLeaveWhenDeleted(!editedRecord);

  const newForm = {
    mode,
    pageId: pageId ?? firstPage?.id ?? '',
    prompt: '',
    answer: '',
    wrongChoices: [],
  };
  const titleBar = (
    <TitleBar
      title={t(itemId ? 'practice.editor.editTitle' : 'practice.items.write')}
      subtitle={item && getItemKindName(item.mode)}
      actions={item && <DeleteItemButton itemId={item.id} />}
    />
  );

  return (
    <Screen background="flat" header={titleBar}>
      {editedRecord && (item || !itemId) ? (
        <ItemEditor
          chapterId={chapterId}
          item={item}
          initialForm={item ? createItemForm(item) : newForm}
        />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
};
