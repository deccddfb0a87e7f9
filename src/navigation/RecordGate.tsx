import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';
import { SkeletonList } from '../components/Skeleton';
import { TitleBar } from '../components/TitleBar';
import { useRecordState } from '../hooks/useRecords';

interface LayoutProps {
  children: ReactElement;
}

const RecordGate = ({ children, hasBackButton }: LayoutProps & { hasBackButton: boolean }) =>
  useRecordState(state => state.hasAllTables) ? (
    children
  ) : (
    <Screen header={<TitleBar size={hasBackButton ? 'regular' : 'large'} />}>
      <SkeletonList />
    </Screen>
  );

/** A stack screen's layout: a skeleton until the deferred tables are read. */
export const renderGatedScreen = ({ children }: LayoutProps) => (
  <RecordGate hasBackButton>{children}</RecordGate>
);

/** The equivalent of `renderGatedScreen` for a tab. */
export const renderGatedTab = ({ children }: LayoutProps) => (
  <RecordGate hasBackButton={false}>{children}</RecordGate>
);
