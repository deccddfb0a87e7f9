import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ActionBar } from '../../../components/ActionBar';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { PermissionDialog } from '../../../components/PermissionDialog';
import { t } from '../../../i18n';
import type { ImportSource } from '../../../navigation/routes';
import { IMPORT_LIMITS, type ImportDraft } from '../../../services/upload';
import { layoutStyles } from '../layoutStyles';
import { PdfCard } from '../PdfCard';
import { ChapterCard } from './ChapterCard';
import { ChapterSheet } from './ChapterSheet';
import { PdfActionBar } from './PdfActionBar';
import { PhotoActionBar, useIsImportingPhotos } from './PhotoActionBar';
import { PhotoGrid } from './PhotoGrid';
import { SOURCE_ICONS } from './sourceIcons';
import { SourceIntroduction } from './SourceIntroduction';
import { SourceTiles } from './SourceTiles';
import { useFilePicker } from './useFilePicker';
import { useTargetChapter } from './useTargetChapter';

interface DraftEditorProps {
  draft: ImportDraft;
  /** Where the learner came from. */
  origin: { bookId?: string; chapterId?: string; source?: ImportSource };
  onPhotosImported: (chapterId: string) => void;
  onPdfEnqueued: (chapterId: string, uploadId: string) => void;
}

export const DraftEditor = ({
  draft,
  origin,
  onPhotosImported,
  onPdfEnqueued,
}: DraftEditorProps) => {
  const { photos, pdf, unreadableCount, cameraStatus } = useStore(
    draft.state,
    useShallow(state => ({
      photos: state.photos,
      pdf: state.pdf,
      unreadableCount: state.unreadableCount,
      cameraStatus: state.cameraStatus,
    })),
  );
  const { chapter, selectChapter } = useTargetChapter(draft, origin);
  const { openPicker, isPicking, pickError, permissionPrompt } = useFilePicker(draft);
  const isImporting = useIsImportingPhotos();
  const [isChoosingChapter, setIsChoosingChapter] = useState(false);
  const [source, setSource] = useState(
    origin.source ?? (pdf && photos.length === 0 ? 'pdf' : 'camera'),
  );
  const scrollViewRef = useRef<ScrollView>(null);
  const revealedPhotoCountRef = useRef(photos.length);

  // Keeps "Next page" in reach as the grid grows.
  const revealNewPhotos = () => {
    if (source === 'camera' && photos.length > revealedPhotoCountRef.current) {
      scrollViewRef.current?.scrollToEnd();
    }
    revealedPhotoCountRef.current = photos.length;
  };

  const hasFiles = (fileSource: ImportSource) =>
    fileSource === 'pdf' ? pdf !== undefined : photos.length > 0;

  const selectSource = (nextSource: ImportSource) => {
    const revealsFiles = (nextSource === 'pdf') !== (source === 'pdf') && hasFiles(nextSource);
    setSource(nextSource);
    if (!revealsFiles) {
      openPicker(nextSource);
    }
  };

  const renderFiles = () => {
    if (source !== 'pdf' && photos.length > 0) {
      return (
        <PhotoGrid
          draft={draft}
          photos={photos}
          source={source}
          onAddMore={() => openPicker(source)}
        />
      );
    }
    if (source === 'pdf' && pdf) {
      return (
        <PdfCard
          name={pdf.displayName}
          byteCount={pdf.byteCount}
          onRemove={() => draft.setPdf(undefined)}
        >
          <AppText variant="caption" color="textSecondary">
            {t('import.pdf.hint', { limit: IMPORT_LIMITS.maxPdfPageCount })}
          </AppText>
        </PdfCard>
      );
    }
    return <SourceIntroduction source={source} />;
  };

  const renderActionBar = () => {
    if (!hasFiles(source)) {
      return (
        <ActionBar>
          <Button
            label={t(`import.sources.${source}.action`)}
            icon={SOURCE_ICONS[source]}
            isLoading={isPicking}
            onPress={() => openPicker(source)}
            style={layoutStyles.fill}
          />
        </ActionBar>
      );
    }
    if (!chapter) {
      return (
        <ActionBar>
          <Button
            label={t('import.chapter.choose')}
            onPress={() => setIsChoosingChapter(true)}
            style={layoutStyles.fill}
          />
        </ActionBar>
      );
    }
    return source === 'pdf' && pdf ? (
      <PdfActionBar
        draft={draft}
        pdf={pdf}
        chapterId={chapter.id}
        onEnqueued={uploadId => onPdfEnqueued(chapter.id, uploadId)}
      />
    ) : (
      <PhotoActionBar
        draft={draft}
        photoCount={photos.length}
        chapterId={chapter.id}
        onImported={() => onPhotosImported(chapter.id)}
      />
    );
  };

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        pointerEvents={isImporting ? 'none' : 'auto'}
        contentContainerStyle={layoutStyles.scrollContent}
        onContentSizeChange={revealNewPhotos}
      >
        <SourceTiles selectedSource={source} onPress={selectSource} />
        <ChapterCard chapter={chapter} onPress={() => setIsChoosingChapter(true)} />
        {renderFiles()}
      </ScrollView>
      {pickError && <Notice tone="error" message={pickError} style={layoutStyles.pinnedNotice} />}
      {source === 'camera' && cameraStatus === 'interrupted' && (
        <Notice
          tone="warning"
          message={t('import.cameraInterrupted')}
          style={layoutStyles.pinnedNotice}
        />
      )}
      {source !== 'pdf' && unreadableCount > 0 && (
        <Notice
          tone="error"
          message={t('import.photos.unreadable', { count: unreadableCount })}
          style={layoutStyles.pinnedNotice}
        />
      )}
      {renderActionBar()}
      <ChapterSheet
        isVisible={isChoosingChapter}
        bookId={chapter?.bookId ?? origin.bookId}
        selectedChapterId={chapter?.id}
        onSelect={chapterId => {
          selectChapter(chapterId);
          setIsChoosingChapter(false);
        }}
        onClose={() => setIsChoosingChapter(false)}
      />
      <PermissionDialog prompt={permissionPrompt} />
    </>
  );
};
