import { useMutation } from '@tanstack/react-query';

export interface Task<Input> {
  run(input: Input): void;
  pending: boolean;
  failed: boolean;
}

/** Something a tap starts that may fail. `then` runs on success, if the screen is still there. */
export function useTask<Output, Input = void>(
  perform: (input: Input) => Promise<Output>,
  then?: (output: Output) => void,
): Task<Input> {
  const { mutate, isPending, isError } = useMutation({ mutationFn: (input: Input) => perform(input) });
  return {
    run: (input) => mutate(input, { onSuccess: (output) => then?.(output) }),
    pending: isPending,
    failed: isError,
  };
}
