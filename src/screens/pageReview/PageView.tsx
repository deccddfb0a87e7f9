import { Screen } from '../../components/Screen';
import { usePageImage } from '../../hooks/usePageImage';
import { usePageText } from '../../hooks/usePageText';
import { ImagePane } from './panes/ImagePane';
import { SplitPanes } from './panes/SplitPanes';
import { PageHeader } from './PageHeader';
import { PendingText } from './PendingText';
import { Proofreading, type PageViewProps } from './Proofreading';
import { FailedUploadBar } from './ReviewBar';

/** Loads one page, and shows its progress until there is text to proofread. */
export const PageView = (props: PageViewProps) => {
  const { page, subtitle } = props;
  const pageImage = usePageImage(page);
  const { text, ...textStatus } = usePageText(page.id);
  const isAwaitingText = page.upload !== undefined || (page.status === 'extracting' && !text);

  if (text !== undefined && !isAwaitingText && !pageImage.isExtractionLoading) {
    return <Proofreading {...props} text={text} textStatus={textStatus} pageImage={pageImage} />;
  }
  return (
    <Screen background="flat" header={<PageHeader page={page} subtitle={subtitle} />}>
      <SplitPanes imagePane={<ImagePane pageImage={pageImage} />}>
        <PendingText page={page} />
      </SplitPanes>
      {page.status === 'failed' && page.upload && <FailedUploadBar pageId={page.id} />}
    </Screen>
  );
};
