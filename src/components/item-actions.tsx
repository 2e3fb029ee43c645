import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';

import { Button } from '../ui/button';
import type { ButtonVariant } from '../ui/button-variants';
import { CardList } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { ListRow } from '../ui/list-row';
import { Sheet } from '../ui/sheet';

export interface MenuAction {
  title: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ItemActionsProps {
  editPath?: string;
  menuActions: MenuAction[];
}

/** The Edit button and the menu in the top bar of a detail screen. */
export function ItemActions({ editPath, menuActions }: ItemActionsProps): ReactNode {
  return (
    <>
      {editPath !== undefined && (
        <Button size="small" variant="muted" label="Edit" onPress={() => router.navigate(editPath)} />
      )}
      <MenuButton icon={Ellipsis} label="More" actions={menuActions} />
    </>
  );
}

interface MenuButtonProps {
  icon: LucideIcon;
  label: string;
  variant?: ButtonVariant;
  actions: MenuAction[];
}

export function MenuButton({ actions, ...props }: MenuButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton {...props} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={props.label} onClose={() => setIsOpen(false)}>
          <CardList>
            {actions.map(({ onPress, ...action }) => (
              <ListRow
                key={action.title}
                {...action}
                trailing={null}
                onPress={() => {
                  setIsOpen(false);
                  onPress();
                }}
              />
            ))}
          </CardList>
        </Sheet>
      )}
    </>
  );
}
