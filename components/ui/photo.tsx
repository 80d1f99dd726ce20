import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { getInitials } from '@/domain/text/names';
import { useMediaUri } from '@/hooks/media/use-media-uri';
import { getLoadedData } from '@/utils/loadable';
import { Icon } from './icon';
import { Text } from './text';

interface PhotoProps {
  name: string;
  /** A MediaStore URL. */
  url: string | null;
  /** A file that is not uploaded yet. Takes precedence over `url`. */
  localUri?: string;
  size?: number;
}

/** A person's photo, or their initials until it loads. */
export function Photo({ name, url, localUri, size = 48 }: PhotoProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const storedUri = useMediaUri(url);
  const uri = localUri ?? getLoadedData(storedUri);

  return (
    <View
      testID={`photo-${storedUri.status}`}
      style={[
        layout.centered,
        styles.frame,
        { width: size, height: size, borderRadius: size * 0.26, backgroundColor: colors.border },
      ]}
    >
      {uri ? (
        // recyclingKey clears the previous person's photo when a list reuses this view.
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          accessibilityLabel={t('common.photoOf', { name })}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text
          aria-hidden
          variant="title"
          color="secondary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
        >
          {getInitials(name) || <Icon name="person" size={size * 0.44} color="muted" />}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
