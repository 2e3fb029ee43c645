import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast } from '../ui/toast';

export interface ActionOptions<Variables, Result> {
  /** The text of the error toast. */
  errorMessage: string | ((error: Error) => string);
  /** Like `onError`, it also runs when the component has unmounted in the meantime. */
  onSuccess?: (result: Result, variables: Variables) => void;
  onError?: (variables: Variables) => void;
}

/** Runs asynchronous work that the user started, and tells the user when it fails. */
export function useAction<Variables = void, Result = void>(
  run: (variables: Variables) => Promise<Result>,
  { errorMessage, onSuccess, onError }: ActionOptions<Variables, Result>,
): UseMutationResult<Result, Error, Variables> {
  return useMutation({
    mutationFn: (variables: Variables) => run(variables),
    onSuccess: (result, variables) => onSuccess?.(result, variables),
    onError(error, variables) {
      showErrorToast(typeof errorMessage === 'string' ? errorMessage : errorMessage(error));
      onError?.(variables);
    },
  });
}
