import { useRef, useState } from 'react';

import { type ActionOptions, useAction } from '../../hooks/use-action';
import type { ProgressListener } from '../../lib/progress';

interface ProgressAction<Variables> {
  /** Does nothing while the action is running. */
  start: (variables: Variables) => void;
  /** 0 to 100, or null when the action is not running. */
  percent: number | null;
}

/** Like `useAction`, for long work that reports its progress and must not run twice at once. */
export function useProgressAction<Variables = void, Result = void>(
  run: (onProgress: ProgressListener, variables: Variables) => Promise<Result>,
  options: ActionOptions<Variables, Result>,
): ProgressAction<Variables> {
  const [percent, setPercent] = useState(0);
  // A ref, because a second tap can arrive before the next render.
  const isRunningRef = useRef(false);
  const { mutate, isPending } = useAction(
    (variables: Variables) => run((fraction) => setPercent(Math.floor(fraction * 100)), variables),
    options,
  );

  return {
    percent: isPending ? percent : null,
    start(variables) {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setPercent(0);
      mutate(variables, { onSettled: () => (isRunningRef.current = false) });
    },
  };
}
