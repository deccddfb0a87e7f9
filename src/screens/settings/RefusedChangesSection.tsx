import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { Row, RowGroup } from '../../components/RowGroup';
import { useRecord } from '../../hooks/useRecords';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useUserServices } from '../../services/appServices';
import type { OutboxEntry } from '../../store/records';
import { spacing } from '../../theme';

/** Names the record that a change belongs to, as the learner knows it. */
const useChangeTitle = ({ recordId }: OutboxEntry): string => {
  const book = useRecord('books', recordId);
  const page = useRecord('pages', recordId);
  const chapter = useRecord('chapters', page?.chapterId ?? recordId);

  if (page && chapter) {
    return t(page.pageLabel ? 'settings.numberedPageOf' : 'settings.pageOf', {
      label: page.pageLabel,
      title: chapter.title,
    });
  }
  return book?.title ?? chapter?.title ?? t('settings.refusedChange');
};

const RefusedChangeRow = ({ entry, onDiscard }: { entry: OutboxEntry; onDiscard: () => void }) => {
  const title = useChangeTitle(entry);
  return (
    <Row
      label={title}
      description={
        entry.failureCode === 'invalid_request'
          ? t('settings.invalidChange')
          : getErrorMessage(entry.failureCode)
      }
      trailing={
        <IconButton
          icon={Trash2}
          iconSize={20}
          color="error"
          label={t('settings.discardChange', { title })}
          onPress={onDiscard}
        />
      }
    />
  );
};

export const RefusedChangesSection = ({ entries }: { entries: readonly OutboxEntry[] }) => {
  const { sync } = useUserServices();
  const [entryIdToDiscard, setEntryIdToDiscard] = useState('');

  return (
    <>
      {entries.length > 0 && (
        <RowGroup title={t('settings.refusedChanges')}>
          {entries.map(entry => (
            <RefusedChangeRow
              key={entry.id}
              entry={entry}
              onDiscard={() => setEntryIdToDiscard(entry.id)}
            />
          ))}
          <Button
            size="compact"
            icon={RotateCw}
            label={t('common.retry')}
            onPress={() => sync.retryRefusedChanges()}
            style={styles.retry}
          />
        </RowGroup>
      )}
      <ConfirmDialog
        isVisible={entryIdToDiscard !== ''}
        onClose={() => setEntryIdToDiscard('')}
        isDestructive
        icon={Trash2}
        title={t('settings.discardTitle')}
        message={t('settings.discardMessage')}
        confirmLabel={t('settings.discard')}
        onConfirm={() => {
          sync.discardChange(entryIdToDiscard);
          setEntryIdToDiscard('');
        }}
      />
    </>
  );
};

const styles = StyleSheet.create({
  retry: { marginVertical: spacing.sm },
});
