import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';

import { Button } from '../ui/button';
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
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      {editPath !== undefined && (
        <Button size="small" variant="muted" label="Edit" onPress={() => router.navigate(editPath)} />
      )}
      <IconButton icon={Ellipsis} label="More" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <Sheet title="More" onClose={() => setIsMenuOpen(false)}>
          <CardList>
            {menuActions.map(({ onPress, ...action }) => (
              <ListRow
                key={action.title}
                {...action}
                trailing={null}
                onPress={() => {
                  setIsMenuOpen(false);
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
