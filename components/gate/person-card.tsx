import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { RADIUS, SPACING } from '@/constants/theme';

interface PersonCardProps {
  name: string;
  photoUrl: string | null;
  details: string;
  /** One `IconButton`. */
  action?: ReactNode;
  testID: string;
  children: ReactNode;
}

/** A list item with a person's photo and name above full-width content. */
export function PersonCard({ name, photoUrl, details, action, testID, children }: PersonCardProps): ReactNode {
  return (
    <Card testID={testID} style={styles.card}>
      <View style={layout.row}>
        <Photo name={name} url={photoUrl} />
        <View style={layout.fill}>
          <Text variant="title">{name}</Text>
          <Text variant="caption" color="muted">
            {details}
          </Text>
        </View>
        {action}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.gap, borderRadius: RADIUS.row } });
