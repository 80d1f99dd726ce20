import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusChip } from '@/components/ui/chip';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { layout } from '@/constants/layout';
import type { User } from '@/domain/account/user';
import { usePersonStatus } from '@/hooks/people/use-person-status';
import { usePersonSummary } from '@/hooks/people/use-person-summary';

interface PersonRowProps {
  user: User;
  /** Replaces the relationship and family. */
  subtitle?: string;
  isPressable?: boolean;
}

export function PersonRow({ user, subtitle, isPressable = true }: PersonRowProps): ReactNode {
  const getSummary = usePersonSummary();
  const { status, label, tone } = usePersonStatus(user);
  const summary = subtitle ?? getSummary(user);
  return (
    <Row
      leading={<Photo name={user.name} url={user.photoUrl} />}
      title={user.name}
      subtitle={summary}
      touchableProps={{ label: `${user.name}, ${summary}, ${label}` }}
      onPress={isPressable ? () => router.push(`/admin/people/${user.id}`) : undefined}
    >
      {status !== 'active' && (
        <View style={[layout.wrap, styles.status]}>
          <StatusChip label={label} tone={tone} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ status: { marginTop: 3 } });
