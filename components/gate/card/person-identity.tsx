import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MissingPhotoNotice } from '@/components/gate/missing-photo-notice';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';

const MAX_PHOTO_SIZE = 240;
const PHOTO_HEIGHT_FRACTION = 0.235;
/** Below this window height, at a `fontScale` of 1, the name is beside the photo, so that the students stay on screen. */
const MIN_STACKED_HEIGHT = 740;
const COMPACT_PHOTO_SIZE = 128;
/** In a short window that also has an alert. */
const MIN_PHOTO_SIZE = 96;
/** The name is already large, and the students below it must stay on screen. */
const MAX_FONT_SCALE = 1.3;
const MAX_FULL_SIZE_NAME_LENGTH = 22;

interface PersonIdentityProps {
  name: string;
  photoUrl: string | null;
  details: string;
  /** Leaves room for an alert below. */
  isCompact?: boolean;
}

/** The large photo that staff compare with the person in front of them. */
export function PersonIdentity({ name, photoUrl, details, isCompact }: PersonIdentityProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < MIN_STACKED_HEIGHT;
  const isStacked = !isCompact && !isShort;
  const inlinePhotoSize = isCompact && isShort ? MIN_PHOTO_SIZE : COMPACT_PHOTO_SIZE;
  const stackedPhotoSize = Math.min(MAX_PHOTO_SIZE, Math.round(height * PHOTO_HEIGHT_FRACTION));
  const fullSizeVariant = isStacked ? 'hero' : 'heading';

  return (
    <>
      <View style={isStacked ? styles.stacked : [layout.wrap, styles.compact]}>
        <Photo name={name} url={photoUrl} size={isStacked ? stackedPhotoSize : inlinePhotoSize} />
        <View
          style={
            !isStacked && [styles.compactText, { flexBasis: COMPACT_PHOTO_SIZE * Math.min(fontScale, MAX_FONT_SCALE) }]
          }
        >
          <Text
            variant={name.length > MAX_FULL_SIZE_NAME_LENGTH ? 'header' : fullSizeVariant}
            isCentered={isStacked}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {name}
          </Text>
          <Text color="secondary" isCentered={isStacked} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {details}
          </Text>
        </View>
      </View>
      <MissingPhotoNotice photoUrl={photoUrl} />
    </>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'center', gap: SPACING.tight },
  compact: { columnGap: SPACING.gap },
  compactText: { flexGrow: 1, flexShrink: 1 },
});
