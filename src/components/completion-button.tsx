import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { useServices } from '../hooks/use-services';
import { Button } from '../ui/button';

interface CompletionButtonProps {
  isDone: boolean;
  openLabel: string;
  doneLabel: string;
  onChange: (isDone: boolean) => void;
}

/** A large button that marks something as done, or undoes that. */
export function CompletionButton({
  isDone,
  openLabel,
  doneLabel,
  onChange,
}: CompletionButtonProps): ReactNode {
  const { playHaptic } = useServices();
  return (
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
  );
}
