import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/icon';
import { SettingsRow } from '@/components/ui/settings-row';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { Credit } from '@/lib/api/generated';
import { THEME_COLORS } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/metrics';

const styles = StyleSheet.create({
  // The logos are drawn for a light background.
  background: { padding: 6, borderRadius: RADIUS.sm, backgroundColor: THEME_COLORS.light.surface },
  logo: { width: 62, height: 30 },
});

export function CreditRow({ name, notice, url, logoUrl }: Credit): ReactElement {
  const openUrl = useOpenUrl();
  const [hasLogoFailed, setHasLogoFailed] = useState(false);

  const trailing =
    logoUrl && !hasLogoFailed ? (
      <View aria-hidden style={styles.background}>
        <Image
          source={logoUrl}
          contentFit="contain"
          accessibilityLabel=""
          onError={() => setHasLogoFailed(true)}
          style={styles.logo}
        />
      </View>
    ) : (
      <Icon name="externalLink" size={16} color="textMuted" />
    );

  return (
    <SettingsRow
      label={name}
      description={notice}
      trailing={trailing}
      onPress={() => openUrl(url)}
    />
  );
}
