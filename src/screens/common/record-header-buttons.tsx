import { type ReactNode, useState } from 'react';

import { type Action, IconButton } from '../../ui/button';
import { HeaderButtons } from '../../ui/header-buttons';
import { EllipsisIcon, PencilIcon } from '../../ui/icons';
import { ActionSheet, type SheetAction } from '../../ui/overlays/action-sheet';

interface RecordHeaderButtonsProps {
  editAction: Action;
  menuTitle: string;
  menuActions: readonly SheetAction[];
}

/** The header buttons of a record's screen: edit, and a menu of the less frequent actions. */
export function RecordHeaderButtons({
  editAction,
  menuTitle,
  menuActions,
}: RecordHeaderButtonsProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <HeaderButtons>
        <IconButton {...editAction} icon={PencilIcon} />
        <IconButton label="More actions" icon={EllipsisIcon} onPress={() => setIsMenuOpen(true)} />
      </HeaderButtons>
      <ActionSheet
        title={menuTitle}
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={menuActions}
      />
    </>
  );
}
