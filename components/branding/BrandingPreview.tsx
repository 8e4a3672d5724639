import { Image } from 'expo-image';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useBranding } from '@/hooks/branding/useBranding';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { COLOR_SCHEMES } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

function Logo({ fileName }: { fileName: string }): ReactElement {
  const { files } = useServices();
  const uri = useAsyncValue(useCallback(() => files.resolveUri(fileName), [files, fileName]));
  return (
    <Image
      accessibilityLabel="Branding image"
      source={uri.status === 'ready' ? uri.value : null}
      contentFit="contain"
      contentPosition="right"
      style={styles.logo}
    />
  );
}

/** The top of a report's first page. It is paper, so it stays light in dark mode. */
export function BrandingPreview({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  const { imageUri, text } = useBranding();
  const isEmpty = !imageUri && !text;
  return (
    <ColorSchemeContext value="light">
      <View style={styles.paper}>
        <HStack gap="md" style={styles.masthead}>
          <VStack gap="none" grow>
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="quiet">
              {subtitle}
            </Text>
          </VStack>
          <VStack
            gap="xs"
            align="flex-end"
            style={[styles.branding, isEmpty && styles.emptyBranding]}
          >
            {imageUri ? <Logo fileName={imageUri} /> : null}
            {text ? (
              <Text variant="caption" align="right">
                {text}
              </Text>
            ) : null}
            {isEmpty ? (
              <Text variant="caption" color="quiet" align="center">
                {'Your image\nand text'}
              </Text>
            ) : null}
          </VStack>
        </HStack>
      </View>
    </ColorSchemeContext>
  );
}

const { page, line, ink, quiet } = COLOR_SCHEMES.light;

const styles = StyleSheet.create({
  paper: {
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: line,
    borderRadius: RADIUS.control,
    backgroundColor: page,
  },
  masthead: { paddingBottom: SPACING.sm, borderBottomWidth: 2, borderBottomColor: ink },
  branding: { maxWidth: '55%' },
  emptyBranding: {
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: quiet,
    borderRadius: RADIUS.control,
  },
  logo: { width: 120, height: 40 },
});
