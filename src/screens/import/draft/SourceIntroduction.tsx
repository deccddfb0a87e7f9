import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import type { ImportSource } from '../../../navigation/routes';
import { sourceIcons } from './sourceIcons';

export const SourceIntroduction = ({ source }: { source: ImportSource }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={sourceIcons[source]}
      title={t(`import.sources.${source}.title`)}
      message={t(`import.sources.${source}.message`)}
    />
  );
};
