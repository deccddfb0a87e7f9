import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';
import { SkeletonList } from '../components/Skeleton';
import { TitleBar } from '../components/TitleBar';
import { useRecordState } from '../hooks/useRecords';
import { t } from '../i18n';
import type { TabParamList } from './routes';

interface LayoutProps {
  children: ReactElement;
}

const RecordGate = ({ header, children }: LayoutProps & { header: ReactElement }) =>
  useRecordState(state => state.hasAllTables) ? (
    children
  ) : (
    <Screen header={header}>
      <SkeletonList />
    </Screen>
  );

/** A stack screen's layout: a skeleton until the deferred tables are read. */
export const renderGatedScreen = ({ children }: LayoutProps) => (
  <RecordGate header={<TitleBar />}>{children}</RecordGate>
);

/** The equivalent of `renderGatedScreen` for a tab. */
export const renderGatedTab = ({
  route,
  children,
}: LayoutProps & { route: { name: keyof TabParamList } }) => (
  <RecordGate header={<TitleBar size="large" title={t(`tabs.${route.name}`)} />}>
    {children}
  </RecordGate>
);
