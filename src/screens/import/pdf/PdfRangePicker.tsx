import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { TextField } from '../../../components/TextField';
import type { PageRange } from '../../../domain/import/pageRange';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useUserServices } from '../../../services/appServices';
import { IMPORT_LIMITS, type PdfRangeChoice } from '../../../services/upload';
import { spacing } from '../../../theme';
import { CELL_GAP, getCellOrigin } from '../gridLayout';
import { layoutStyles } from '../layoutStyles';
import { useGridLayout } from '../useGridLayout';
import { PdfPageCell } from './PdfPageCell';
import type { PdfAccess } from './usePdfPreview';
import { useRangeSelection } from './useRangeSelection';

/** The locale key of the hint, indexed by `lastChangedEnd`. */
const HINT_KEYS = { none: 'tapFirst', first: 'tapLast', last: 'tapAgain' } as const;

interface PdfRangePickerProps {
  access: PdfAccess;
  pageLabels: string[];
}

export const PdfRangePicker = ({ access, pageLabels }: PdfRangePickerProps) => {
  const { uploads } = useUserServices();
  const isOnline = useIsOnline();
  const layout = useGridLayout();
  const listRef = useRef<FlatList<string>>(null);
  const { range, lastChangedEnd, rangeCheck, selectPage, typeRangeEnd } =
    useRangeSelection(pageLabels);
  const confirming = useMutation({
    mutationFn: ({ firstPageIndex, pageCount }: PdfRangeChoice) =>
      uploads.confirmPdfRange(access.uploadId, {
        firstPageIndex,
        pageCount,
        password: access.password,
      }),
  });

  const { firstPageIndex, pageCount } =
    'pageCount' in rangeCheck ? rangeCheck : { firstPageIndex: 0, pageCount: 0 };
  const isValid = rangeCheck.status === 'valid';
  const rowHeight = layout.cellHeight + CELL_GAP;
  const hasOnlyNumbers = pageLabels.every(label => /^\d+$/.test(label));
  const messageValues = {
    count: pageCount,
    limit: IMPORT_LIMITS.maxPdfPageCount,
    first: pageLabels[0],
    last: pageLabels.at(-1),
  };
  const hintKey = HINT_KEYS[lastChangedEnd];
  const submitLabel = isValid
    ? t('import.photos.submit', { count: pageCount })
    : t('common.import');

  const renderField = (endName: keyof PageRange, label: string) => (
    <TextField
      label={label}
      value={range[endName].text}
      inputMode={hasOnlyNumbers ? 'numeric' : 'text'}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      containerStyle={layoutStyles.fill}
      onChangeText={text => {
        const pageIndex = typeRangeEnd(endName, text);
        if (pageIndex !== null) {
          listRef.current?.scrollToOffset({
            offset: getCellOrigin(layout, pageIndex).y,
            animated: false,
          });
        }
      }}
    />
  );

  return (
    <>
      <View style={styles.form}>
        <View style={styles.fields}>
          {renderField('first', t('import.pdf.from'))}
          {renderField('last', t('import.pdf.to'))}
        </View>
        <AppText variant="caption" color={isValid ? 'textSecondary' : 'error'} aria-live="polite">
          {t(
            `import.pdf.${rangeCheck.status === 'valid' ? hintKey : rangeCheck.status}`,
            messageValues,
          )}
        </AppText>
      </View>
      <FlatList
        ref={listRef}
        key={layout.columnCount}
        data={pageLabels}
        numColumns={layout.columnCount}
        keyExtractor={(_label, pageIndex) => String(pageIndex)}
        getItemLayout={(_labels, index) => ({
          index,
          length: rowHeight,
          offset: index * rowHeight,
        })}
        initialNumToRender={4}
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        columnWrapperStyle={[styles.row, { height: rowHeight }]}
        renderItem={({ item, index }) => (
          <PdfPageCell
            access={access}
            pageIndex={index}
            pageCount={pageLabels.length}
            label={item}
            width={layout.cellWidth}
            isSelected={index >= firstPageIndex && index < firstPageIndex + pageCount}
            onPress={() => selectPage(index)}
          />
        )}
      />
      <ActionBar
        accessory={
          confirming.isError && <Notice tone="error" message={getErrorMessage(confirming.error)} />
        }
      >
        <Button
          label={isOnline ? submitLabel : t('common.needsConnection')}
          disabled={!isValid || !isOnline}
          isLoading={confirming.isPending}
          onPress={() => confirming.mutate({ firstPageIndex, pageCount })}
          style={layoutStyles.fill}
        />
      </ActionBar>
    </>
  );
};

const styles = StyleSheet.create({
  form: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  fields: { flexDirection: 'row', gap: spacing.md },
  row: { alignItems: 'flex-start', gap: CELL_GAP, paddingHorizontal: spacing.lg },
});
