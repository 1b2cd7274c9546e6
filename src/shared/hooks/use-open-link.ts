import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';

interface LinkOpener {
  openLink: (url: string) => void;
  /** Set when no app could open the last link. */
  errorMessage: string | undefined;
}

export function useOpenLink(): LinkOpener {
  const { mutate, isError, variables } = useMutation({
    mutationFn: (url: string) => openURL(url),
    meta: { errorCategory: null },
  });

  return {
    openLink: mutate,
    errorMessage: isError ? `That didn’t open. Visit ${variables} in a browser.` : undefined,
  };
}
