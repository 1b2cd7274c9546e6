import { createQueryClient } from '@core/query';
import { ServicesContext } from '@core/services';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';

import { usePremiumMutation } from '../hooks/use-premium-mutation';

const mockNavigate = jest.fn();

jest.mock('@core/routes', () => ({ useAppNavigation: () => ({ navigate: mockNavigate }) }));

async function mutateAsGuest(options: Parameters<typeof usePremiumMutation<void>>[0]) {
  const services = await createTestServices();
  const queryClient = createQueryClient(services.crashReporter);
  const { result } = renderHook(() => usePremiumMutation(options), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
  result.current.mutate();
  await act(() => jest.advanceTimersByTimeAsync(10));
  return { mutation: result.current, crashReporter: services.crashReporter };
}

it('opens the Paywall instead of writing', async () => {
  const mutationFn = jest.fn();

  await mutateAsGuest({ mutationFn });

  expect(mutationFn).not.toHaveBeenCalled();
  expect(mockNavigate).toHaveBeenCalledWith('Paywall');
});

it('does not treat a refusal as an error', async () => {
  const onError = jest.fn();

  const { mutation, crashReporter } = await mutateAsGuest({ mutationFn: jest.fn(), onError });

  expect(mutation.status).toBe('idle');
  expect(onError).not.toHaveBeenCalled();
  expect(crashReporter.recordError).not.toHaveBeenCalled();
});

it('reports a failed write once', async () => {
  const error = new Error('Disk full');

  const { crashReporter } = await mutateAsGuest({
    isExempt: () => true,
    mutationFn: () => Promise.reject(error),
  });

  expect(crashReporter.recordError.mock.calls).toEqual([['database', error]]);
});
