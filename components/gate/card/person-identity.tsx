import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useMediaUri } from '@/hooks/media/use-media-uri';

const MAX_PHOTO_SIZE = 240;
const PHOTO_HEIGHT_FRACTION = 0.235;

interface PersonIdentityProps {
  name: string;
  photoUrl: string | null;
  details: string;
}

/** The large photo that staff compare with the person in front of them. */
export function PersonIdentity({ name, photoUrl, details }: PersonIdentityProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const hasPhotoFailed = 'retry' in useMediaUri(photoUrl);
  return (
    <>
      <View style={styles.identity}>
        <Photo name={name} url={photoUrl} size={Math.min(MAX_PHOTO_SIZE, Math.round(height * PHOTO_HEIGHT_FRACTION))} />
        <Text variant="hero" isCentered style={styles.name}>
          {name}
        </Text>
        <Text color="secondary" isCentered>
          {details}
        </Text>
      </View>
      {photoUrl === null && <Notice tone="warning" message={t('gate.card.noPhoto')} />}
      {hasPhotoFailed && <Notice tone="warning" message={t('gate.card.photoUnavailable')} />}
    </>
  );
}

const styles = StyleSheet.create({ identity: { alignItems: 'center' }, name: { marginTop: SPACING.tight } });
