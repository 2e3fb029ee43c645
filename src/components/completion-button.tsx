import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../hooks/use-services';
import { Button } from '../ui/button';
import { screenStyles } from '../ui/screen';

interface CompletionButtonProps {
  isDone: boolean;
  openLabel: string;
  doneLabel: string;
  onChange: (isDone: boolean) => void;
}

/** The main action at the foot of a detail screen, which marks the item as done or undoes that. */
export function CompletionButton({
  isDone,
  openLabel,
  doneLabel,
  onChange,
}: CompletionButtonProps): ReactNode {
  const { playHaptic } = useServices();
  return (
    <View style={screenStyles.footer}>
      <Button
        role="checkbox"
        aria-checked={isDone}
        variant={isDone ? 'tonal' : 'primary'}
        icon={isDone ? Check : undefined}
        label={isDone ? doneLabel : openLabel}
        onPress={() => {
          playHaptic();
          onChange(!isDone);
        }}
      />
    </View>
  );
}
