import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Disclosure } from '../disclosure';
import { Stack } from '../layout';
import { SPACE } from '../theme';
import { ExpandSectionContext } from './invalid-fields';

interface MoreOptionsProps {
  label?: string;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

/** Collapsed fields stay mounted, so that a submit can expand the section to show their errors. */
export function MoreOptions({
  label = 'More options',
  isInitiallyExpanded = false,
  children,
}: MoreOptionsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const expandSection = useCallback(() => setIsExpanded(true), []);
  return (
    <Stack gap="xs">
      <Disclosure variant="link" label={label} isExpanded={isExpanded} onChange={setIsExpanded} />
      <View style={isExpanded ? styles.expanded : styles.collapsed}>
        <ExpandSectionContext value={expandSection}>{children}</ExpandSectionContext>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  expanded: { gap: SPACE.xs },
  collapsed: { display: 'none' },
});
