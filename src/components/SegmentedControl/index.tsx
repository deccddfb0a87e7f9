import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChecked && styles.checkedSegment]}
          >
            <AppText variant="label" color={isChecked ? 'text' : 'textSecondary'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.button - 1,
    backgroundColor: colors.surfaceSubtle,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.medium,
  },
  checkedSegment: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 1px 4px ${colors.shadowStrong}`,
  },
}));
