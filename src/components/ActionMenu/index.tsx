import type { LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '../BottomSheet';
import { Row } from '../RowGroup';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  /** A second line, such as the reason why the action is disabled. */
  description?: string;
  isDestructive?: boolean;
  /** Runs before the menu's exit animation. Only for an action that pushes a screen. */
  isImmediate?: boolean;
  disabled?: boolean;
}

interface ActionMenuProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: MenuAction[];
}

/** By default, runs the chosen action after its exit animation, so the action may open a picker or a modal. */
export const ActionMenu = ({ actions, ...sheetProps }: ActionMenuProps) => {
  const chosenAction = useRef<MenuAction | null>(null);

  const chooseAction = (action: MenuAction) => {
    sheetProps.onClose();
    if (action.isImmediate) {
      action.onPress();
    } else {
      chosenAction.current = action;
    }
  };

  const runChosenAction = () => {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  };

  return (
    <BottomSheet {...sheetProps} onHidden={runChosenAction}>
      <View>
        {actions.map(action => (
          <Row key={action.label} {...action} onPress={() => chooseAction(action)} />
        ))}
      </View>
    </BottomSheet>
  );
};
