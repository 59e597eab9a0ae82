import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useSnackbar } from '../ui';

export interface ActionOptions<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  onError?: (error: Error) => void;
  /** Set it when the screen shows `error` itself. Otherwise a failure appears in a snackbar. */
  isErrorInline?: boolean;
}

/** Runs an asynchronous action for a button. `run` does nothing while an earlier run is in progress. */
export function useAction<Result, Input = void>(
  performAction: (input: Input) => Promise<Result>,
  { onSuccess, onError, isErrorInline }: ActionOptions<Input, Result> = {},
) {
  const { showError } = useSnackbar();
  const isRunningRef = useRef(false);
  const { mutate, isPending, isSuccess, error, reset } = useMutation({
    mutationFn: (input: Input) => performAction(input),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError(failure) {
      if (!isErrorInline) showError(failure);
      onError?.(failure);
    },
    onSettled() {
      isRunningRef.current = false;
    },
  });

  function run(input: Input) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(input);
  }

  return { run, isPending, isSuccess, error, clearError: reset };
}
