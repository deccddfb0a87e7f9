import { useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ConflictSheet } from '../../components/ConflictSheet';
import { Screen } from '../../components/Screen';
import {
  findWordAtPoint,
  type AlignedWord,
  type Edit,
  type Point,
  type Range,
} from '../../domain/proofreading';
import type { PageImageState } from '../../hooks/usePageImage';
import type { PageText } from '../../hooks/usePageText';
import { useStableCallback } from '../../hooks/useStableCallback';
import { t } from '../../i18n';
import { useUserServices } from '../../services/appServices';
import type { ChapterPage } from '../../store/chapterPages';
import { CorrectWordButton } from './CorrectWordButton';
import { EditorBar } from './editor/EditorBar';
import { EditorPane } from './editor/EditorPane';
import { useTextEditor } from './editor/useTextEditor';
import { HistoryButtons } from './HistoryButtons';
import { PageHeader } from './PageHeader';
import { PageNotices } from './PageNotices';
import { LeftOutLines } from './panes/LeftOutLines';
import { LinkedImagePane } from './panes/LinkedImagePane';
import { SplitPanes } from './panes/SplitPanes';
import { TextPane } from './panes/TextPane';
import { useLinkedSelection } from './panes/useLinkedSelection';
import { ReviewBar } from './ReviewBar';
import { selectOffset } from './selection';
import { CandidateSheet } from './sheets/CandidateSheet';
import { PageOptions } from './sheets/PageOptions';
import { StatusNotice } from './StatusNotice';
import type { SeenPage } from './useApproval';
import { useNewReading } from './useNewReading';
import { useProofreader } from './useProofreader';
import { useWordCheck } from './wordCheck/useWordCheck';
import { WordCheckSheet } from './wordCheck/WordCheckSheet';

export interface PageViewProps {
  page: ChapterPage;
  bookId: string;
  chapterPages: readonly ChapterPage[];
  subtitle: string;
  initialSelection: Range | null;
  isApprovalLocked: boolean;
  onApprove: (seenPages: SeenPage[], message: string) => void;
  /** Absent when no other page needs review. */
  onNextPage: (() => void) | undefined;
  onOpenCleanPages: () => void;
}

interface ProofreadingProps extends PageViewProps {
  text: string;
  textStatus: Omit<PageText, 'text'>;
  pageImage: PageImageState;
}

/** The linked image and text of one page, with the tools that correct and approve it. */
export const Proofreading = (props: ProofreadingProps) => {
  const { page, bookId, chapterPages, text, textStatus, pageImage } = props;
  const { extraction } = pageImage;
  const { pages } = useUserServices();
  const proofreader = useProofreader({ page, bookId, text, extraction });
  const { words, flaggedWords } = proofreader;
  const newReading = useNewReading(page, proofreader);
  const wordCheck = useWordCheck(proofreader);
  // Above the keyboard, the header's room goes to the panes.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [openSheet, setOpenSheet] = useState<'options' | 'conflict' | null>(null);
  const panes = useLinkedSelection(
    proofreader,
    props.initialSelection,
    wordCheck.current?.word.start,
  );
  const { select } = panes;
  const editor = useTextEditor({
    proofreader,
    onCaretChange: offset => select(selectOffset(offset)),
  });

  const pressWordInText = (word: AlignedWord) =>
    word === panes.getSelectedWord() || flaggedWords.includes(word)
      ? wordCheck.openWord(word)
      : select(selectOffset(word.start, 'text'));

  const pressPointInImage = useStableCallback((point: Point) => {
    const word = extraction && findWordAtPoint(point, words, extraction);
    if (word && editor.isEditing) {
      editor.moveCaret(word.end);
    }
    if (word || !editor.isEditing) {
      select(word ? selectOffset(word.start, 'image') : null);
    }
  });

  const showEdit = (edit: Edit | undefined) =>
    edit && (editor.isEditing ? editor.moveCaret(edit.offset) : select(selectOffset(edit.offset)));
  const historyProps = {
    canUndo: proofreader.canUndo,
    canRedo: proofreader.canRedo,
    onUndo: useStableCallback(() => showEdit(proofreader.undo())),
    onRedo: useStableCallback(() => showEdit(proofreader.redo())),
  };

  const approvePage = () => {
    const count = flaggedWords.length;
    const textKey = count > 0 ? 'unchecked' : 'page';
    const message = t(`pageReview.approval.${words.length > 0 ? textKey : 'picture'}`, {
      label: page.displayLabel,
      count,
    });
    props.onApprove([{ page, text }], message);
  };

  const resolveConflict = (choice: 'local' | 'server') => {
    proofreader.acknowledgeText(textStatus.conflict?.[`${choice}Text`] ?? text);
    pages.resolveTextConflict(page.id, choice);
    setOpenSheet(null);
  };

  return (
    <Screen
      background="flat"
      showsOfflineStrip={!editor.isEditing}
      header={
        !(editor.isEditing && isKeyboardVisible) && (
          <PageHeader
            page={page}
            subtitle={props.subtitle}
            onOpenMenu={editor.isEditing ? undefined : () => setOpenSheet('options')}
          />
        )
      }
    >
      <SplitPanes
        imagePane={
          <LinkedImagePane
            ref={panes.viewer}
            proofreader={proofreader}
            selectionStore={panes.store}
            pageImage={pageImage}
            isEnlargeable={!editor.isEditing}
            onPressPoint={pressPointInImage}
          />
        }
      >
        <StatusNotice
          page={page}
          proofreader={proofreader}
          textStatus={textStatus}
          newReading={newReading}
        />
        {editor.isEditing ? (
          <EditorPane {...editor.paneProps} />
        ) : (
          <TextPane
            proofreader={proofreader}
            selectionStore={panes.store}
            onPressWord={pressWordInText}
            onScrollToOffset={panes.followOffset}
            header={
              <PageNotices
                page={page}
                chapterPages={chapterPages}
                vocabulary={proofreader.vocabulary}
                onRetake={newReading.retakePhoto}
                onOpenCleanPages={props.onOpenCleanPages}
              />
            }
            footer={
              <LeftOutLines
                proofreader={proofreader}
                onShowLine={line => panes.store.setState({ lineBox: line.box })}
              />
            }
          />
        )}
        {!editor.isEditing && !wordCheck.current && (
          <CorrectWordButton
            words={words}
            selectionStore={panes.store}
            onPress={wordCheck.openWord}
          />
        )}
      </SplitPanes>
      {editor.isEditing ? (
        <EditorBar
          {...historyProps}
          hasText={words.length > 0}
          onInsertSymbol={editor.insertText}
          onRemoveParagraph={editor.removeParagraph}
          onDone={editor.stopEditing}
        />
      ) : (
        <>
          <ReviewBar
            page={page}
            proofreader={proofreader}
            hasConflict={textStatus.conflict !== undefined}
            isApprovalLocked={props.isApprovalLocked}
            historyButtons={<HistoryButtons {...historyProps} />}
            onApprove={approvePage}
            onCheckWords={wordCheck.openFlaggedWords}
            onEdit={() => editor.startEditing(panes.getReadingOffset())}
            onRetake={newReading.retakePhoto}
            onCompareTexts={() => setOpenSheet('conflict')}
            onNextPage={props.onNextPage}
          />
          <WordCheckSheet
            check={wordCheck.current}
            proofreader={proofreader}
            image={pageImage.image}
          />
          <PageOptions
            isVisible={openSheet === 'options'}
            page={page}
            newReading={newReading}
            onClose={() => setOpenSheet(null)}
          />
          <ConflictSheet
            conflict={openSheet === 'conflict' ? textStatus.conflict : undefined}
            onChoose={resolveConflict}
            onClose={() => setOpenSheet(null)}
          />
          <CandidateSheet
            pageId={page.id}
            candidateId={newReading.isComparing ? newReading.candidateId : undefined}
            proofreader={proofreader}
            onClose={() => newReading.setIsComparing(false)}
          />
        </>
      )}
    </Screen>
  );
};
