import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LoadableView } from '@/components/ui/loadable-view';
import { Notice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { getBoardingState } from '@/domain/transport/riders';
import type { StudentToday } from '@/hooks/family/use-students-today';
import { useFormatters } from '@/hooks/time/use-formatters';
import { type RouteAssignment, useRouteAssignment } from '@/hooks/transport/use-family-transport';

type StudentProps = Pick<StudentToday, 'student' | 'status'>;

function AssignmentCard({ student, status, route, stop }: StudentProps & RouteAssignment): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();

  return (
    <Card testID="student-transport">
      <View style={layout.row}>
        <Photo name={student.name} url={student.photoUrl} />
        <View style={layout.fill}>
          <Text variant="header">{student.name}</Text>
          <Text variant="caption" color="muted">
            {route.name}
          </Text>
        </View>
      </View>
      {getBoardingState(status, route.id) === 'boarded' && (
        <Notice
          tone="success"
          icon="bus"
          message={t('transport.boardedAt', { time: formatTime(status.lastTransitionAt) })}
        />
      )}
      <Row icon="location-outline" title={stop.name} subtitle={t('transport.arrivesAt', { time: stop.time })} />
      <Button
        icon="qr-code-outline"
        label={t('transport.pass.title')}
        accessibilityLabel={t('transport.pass.open', { name: student.name })}
        onPress={() => router.push(`/transport/${student.id}`)}
      />
    </Card>
  );
}

export function StudentTransportRow({ student, status }: StudentProps): ReactNode {
  const { t } = useTranslation();

  return (
    <LoadableView isInline loadable={useRouteAssignment(student.id)} skeletonRowCount={1}>
      {(assignment) =>
        assignment ? (
          <AssignmentCard student={student} status={status} {...assignment} />
        ) : (
          <Row
            leading={<Photo name={student.name} url={student.photoUrl} />}
            title={student.name}
            subtitle={t('transport.noRoute')}
          />
        )
      }
    </LoadableView>
  );
}
