import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

interface PersonPortraitProps {
  person: { name: string; photoUrl: string | null };
  details: string;
  size?: number;
}

export function PersonPortrait({ person: { name, photoUrl }, details, size = 112 }: PersonPortraitProps): ReactNode {
  return (
    <View style={styles.portrait}>
      <Photo name={name} url={photoUrl} size={size} />
      <Text role="heading" variant="heading" isCentered style={styles.name}>
        {name}
      </Text>
      <Text color="secondary" isCentered>
        {details}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ portrait: { alignItems: 'center', gap: 2 }, name: { marginTop: SPACING.tight } });
