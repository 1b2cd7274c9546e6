import { useServices } from '@core/services';
import { InlineAlert, Pressable, Text } from '@shared/components';
import { useOpenLink } from '@shared/hooks';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const LEGAL_PAGES = [
  { label: 'Privacy policy', path: '/privacy' },
  { label: 'Terms of use', path: '/terms' },
];

export function LegalLinks(): ReactNode {
  const { apiBaseUrl } = useServices();
  const { openLink, errorMessage } = useOpenLink();

  return (
    <View>
      <View className="flex-row flex-wrap justify-center">
        {LEGAL_PAGES.map(({ label, path }) => (
          <Pressable
            key={path}
            role="link"
            className="min-h-11 justify-center px-3"
            onPress={() => openLink(`${apiBaseUrl}${path}`)}
          >
            <Text variant="secondary" className="underline">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
      <InlineAlert message={errorMessage} />
    </View>
  );
}
