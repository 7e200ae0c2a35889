import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/icon';
import { THEME_COLORS } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/metrics';

const styles = StyleSheet.create({
  // The logos are drawn for a light background.
  background: { padding: 4, borderRadius: RADIUS.sm, backgroundColor: THEME_COLORS.light.surface },
  logo: { width: 62, height: 30 },
});

interface CreditLogoProps {
  url: string | undefined;
}

/** A catalog provider's logo, or a link icon if it has none or the image fails. */
export function CreditLogo({ url }: CreditLogoProps): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  if (!url || hasFailed) return <Icon name="externalLink" size={16} color="textMuted" />;

  return (
    <View aria-hidden style={styles.background}>
      <Image
        source={url}
        contentFit="contain"
        onError={() => setHasFailed(true)}
        style={styles.logo}
      />
    </View>
  );
}
