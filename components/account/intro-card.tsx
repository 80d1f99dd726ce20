import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { type IconName, IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';

interface IntroCardProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A card whose heading and explanation precede its fields. */
export function IntroCard({ icon, title, message, children }: IntroCardProps): ReactNode {
  return (
    <Card>
      <View style={layout.row}>
        <IconTile name={icon} size={48} />
        <Text role="heading" variant="heading" style={layout.fill}>
          {title}
        </Text>
      </View>
      <Text color="secondary">{message}</Text>
      {children}
    </Card>
  );
}
