import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, sizes, spacing } from '../theme';
import type { Choice } from './ChoiceList';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabsProps<Value> {
  tabs: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function Tabs<Value>({ tabs, selectedValue, onSelect }: TabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            feedback="highlight"
            onPress={() => onSelect(value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text weight={600} color={isSelected ? 'textPrimary' : 'textSecondary'} isCentered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { flexDirection: 'row', borderBottomWidth: sizes.border, borderBottomColor: colors.border },
  tab: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    marginBottom: -sizes.border,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.textAccent },
}));
