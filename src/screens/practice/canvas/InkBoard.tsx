import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Eraser from 'lucide-react-native/icons/eraser';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { layoutStyles } from '../../../components/layoutStyles';
import { measureInkBounds } from '../../../domain/ink/strokes';
import { t } from '../../../i18n';
import { createThemedStyles, spacing } from '../../../theme';
import { InkCanvas, type InkTool } from './InkCanvas';
import { Paper, RULE_SPACING, type PaperKind } from './Paper';
import type { Ink } from './useInk';

const SCROLL_STEP = 2 * RULE_SPACING;
const TOOLS = [
  { name: 'pen', icon: PenLine },
  { name: 'eraser', icon: Eraser },
] as const;

interface InkBoardProps {
  kind: PaperKind;
  ink: Ink;
  isEnabled: boolean;
}

/** The canvas and its tools. Buttons move the paper, since a drag draws. */
export const InkBoard = ({ kind, ink, isEnabled }: InkBoardProps) => {
  const styles = useStyles();
  const [chosenTool, setChosenTool] = useState<InkTool>('pen');
  const [scrollY, setScrollY] = useState(0);
  const isEmpty = ink.strokes.length === 0;
  const tool = isEmpty ? 'pen' : chosenTool;

  const changeStrokes: Ink['changeStrokes'] = strokes => {
    ink.changeStrokes(strokes);
    setChosenTool(tool);
    if (strokes.length === 0) {
      setScrollY(0);
    }
  };

  return (
    <Card style={styles.board}>
      <View style={layoutStyles.fill}>
        <Paper kind={kind} />
        {isEmpty && (
          <AppText variant="paragraph" color="textSecondary" style={styles.placeholder}>
            {t(`inputs.${kind}.placeholder`)}
          </AppText>
        )}
        <InkCanvas
          label={t(`inputs.${kind}.canvas`)}
          strokes={ink.strokes}
          tool={tool}
          scrollY={scrollY}
          isEnabled={isEnabled}
          onChange={changeStrokes}
        />
      </View>
      <View role="toolbar" style={styles.toolbar}>
        {TOOLS.map(({ name, icon }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`inputs.canvas.${name}`)}
            isSelected={name === tool}
            fill={name === tool ? 'primary' : undefined}
            color={name === tool ? 'iconOnPrimary' : 'text'}
            disabled={name === 'eraser' && isEmpty}
            onPress={() => setChosenTool(name)}
          />
        ))}
        <View style={layoutStyles.fill} />
        <IconButton
          icon={ChevronUp}
          label={t('inputs.canvas.scrollUp')}
          disabled={scrollY === 0}
          onPress={() => setScrollY(scrollY - SCROLL_STEP)}
        />
        <IconButton
          icon={ChevronDown}
          label={t('inputs.canvas.scrollDown')}
          disabled={measureInkBounds(ink.strokes).bottom < scrollY + RULE_SPACING}
          onPress={() => setScrollY(scrollY + SCROLL_STEP)}
        />
        <View style={layoutStyles.fill} />
        <IconButton
          icon={Undo2}
          label={t('common.undo')}
          disabled={!ink.canUndo || !isEnabled}
          onPress={ink.undoChange}
        />
        <IconButton
          icon={Trash2}
          label={t('inputs.canvas.clear')}
          disabled={isEmpty || !isEnabled}
          onPress={() => changeStrokes([])}
        />
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  board: {
    flex: 1,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: 0,
    overflow: 'hidden',
  },
  placeholder: { margin: spacing.lg, marginTop: spacing.xl + spacing.xs },
  toolbar: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
