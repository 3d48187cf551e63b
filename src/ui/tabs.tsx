import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { SelectionProps } from './options';
import { Text } from './text';
import { RADIUS, SPACE, useTheme } from './theme';
import { Touchable } from './touchable';

/** iOS has no trait for "tab", so VoiceOver would read it as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
/** Keeps three tabs on one line. */
const MAX_TAB_FONT_SCALE = 1.5;

export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.tabList, { backgroundColor: colors.line }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && { backgroundColor: colors.selectedTab }]}
          >
            <Text
              variant={isSelected ? 'smallStrong' : 'small'}
              align="center"
              maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabList: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.xxs, borderRadius: RADIUS.md },
  tab: { flexGrow: 1, minWidth: '30%', paddingHorizontal: SPACE.sm, borderRadius: RADIUS.sm },
});
