import { useAppNavigation } from '@core/routes';
import { useServices } from '@core/services';
import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import { assertPremium, PremiumRequiredError } from '../premium-gate';
import { invalidatePremiumStatus } from './use-premium-status';

interface PremiumMutationOptions<Data, Variables> extends Omit<
  UseMutationOptions<Data, Error, Variables>,
  'meta'
> {
  mutationFn: (variables: Variables) => Promise<Data>;
  /** Skips the Premium check, such as for the first Starter Workout. */
  isExempt?: () => boolean | Promise<boolean>;
  /** Replaces the navigation to the Paywall, for a caller that must dismiss a sheet first. */
  onPremiumRequired?: () => void;
}

/**
 * A mutation that checks the gate before it runs. A refusal opens the Paywall and resets the
 * mutation: it is not reported, does not call `onError` and never sets `isError`.
 */
export function usePremiumMutation<Data, Variables = void>({
  mutationFn,
  isExempt,
  onPremiumRequired,
  onError,
  ...options
}: PremiumMutationOptions<Data, Variables>): UseMutationResult<Data, Error, Variables> {
  const services = useServices();
  const navigation = useAppNavigation();

  const mutation = useMutation({
    ...options,
    // `onError` reports instead of the mutation cache, which cannot exclude a refusal.
    meta: { errorCategory: null },
    mutationFn: async (variables: Variables) => {
      if (!(await isExempt?.())) await assertPremium(services);
      return mutationFn(variables);
    },
    onError: async (error, variables, onMutateResult, context): Promise<void> => {
      if (error instanceof PremiumRequiredError) {
        await invalidatePremiumStatus(context.client);
        mutation.reset();
        if (onPremiumRequired) onPremiumRequired();
        else navigation.navigate('Paywall');
        return;
      }
      services.crashReporter.recordError('database', error);
      await onError?.(error, variables, onMutateResult, context);
    },
  });
  return mutation;
}
