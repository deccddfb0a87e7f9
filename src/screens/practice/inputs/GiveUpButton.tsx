import { useEffect, useRef } from 'react';

import { Button } from '../../../components/Button';
import { t } from '../../../i18n';

export const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * "Don't know", for an input's `ActionBar`. It mounts at the position of the button that was just
 * pressed, such as Next, so it ignores presses for `DOUBLE_TAP_TIMEOUT_MS`.
 */
export const GiveUpButton = ({
  disabled,
  onPress,
}: {
  disabled?: boolean;
  onPress: () => void;
}) => {
  const acceptsPressRef = useRef(false);

  useEffect(() => {
    const timer = setTimeout(() => {
      acceptsPressRef.current = true;
    }, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Button
      label={t('practice.answer.giveUp')}
      variant="secondary"
      disabled={disabled}
      onPress={() => acceptsPressRef.current && onPress()}
    />
  );
};
