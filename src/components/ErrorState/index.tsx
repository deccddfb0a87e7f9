import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { t } from '../../i18n';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface ErrorStateProps {
  title: string;
  /** The cause, usually from `getErrorMessage`. */
  message: string;
  onRetry: () => void;
  bottomInset?: number;
}

export const ErrorState = ({ onRetry, ...stateProps }: ErrorStateProps) => (
  <EmptyState icon={TriangleAlert} {...stateProps}>
    <Button label={t('common.retry')} icon={RotateCw} onPress={onRetry} />
  </EmptyState>
);
