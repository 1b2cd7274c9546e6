import { useServices } from '@core/services';
import { FieldError, Pressable, Text } from '@shared/components';
import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const LEGAL_PAGES = [
  { label: 'Privacy policy', path: '/privacy' },
  { label: 'Terms of use', path: '/terms' },
];

export function LegalLinks(): ReactNode {
  const { apiBaseUrl } = useServices();
  const openPage = useMutation({
    mutationFn: (url: string) => openURL(url),
    meta: { errorCategory: null },
  });

  return (
    <View>
      <View className="flex-row flex-wrap justify-center">
        {LEGAL_PAGES.map(({ label, path }) => (
          <Pressable
            key={path}
            role="link"
            className="min-h-11 justify-center px-3"
            onPress={() => openPage.mutate(`${apiBaseUrl}${path}`)}
          >
            <Text variant="secondary" className="underline">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
      {openPage.isError && <FieldError message={`Open ${openPage.variables} in your browser.`} />}
    </View>
  );
}
