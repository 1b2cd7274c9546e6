import { QUERY_KEYS } from '@core/query';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

const STORAGE_KEY = 'disclaimerAccepted';

interface SafetyAcknowledgement {
  isLoading: boolean;
  isAccepted: boolean;
  acceptNotice: () => void;
}

/** A storage failure never blocks training: the notice is shown again on the next launch. */
export function useSafetyAcknowledgement(): SafetyAcknowledgement {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: QUERY_KEYS.safetyNotice,
    queryFn: async () => (await AsyncStorage.getItem(STORAGE_KEY)) === 'true',
  });
  const mutation = useMutation({
    mutationFn: () => AsyncStorage.setItem(STORAGE_KEY, 'true'),
    onSettled: () => queryClient.setQueryData(QUERY_KEYS.safetyNotice, true),
  });

  return {
    isLoading: query.isPending,
    isAccepted: query.data === true,
    acceptNotice: () => mutation.mutate(),
  };
}
