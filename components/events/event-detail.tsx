import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard, HeroDetail } from '@/components/school-life/hero-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/contexts/account-context';
import { GATE_ROLES, hasRole } from '@/domain/account/user';
import type { SchoolEvent } from '@/domain/events/event';
import { type InvitationStatus, useIsAttendanceOpen } from '@/hooks/events/use-events';
import { useFormatters } from '@/hooks/time/use-formatters';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { AttendeeCountRow } from './attendee-count-row';
import { AudienceRow } from './audience-row';
import { CancelEventButton } from './cancel-event-button';
import { ICON_BY_EVENT_KIND } from './event-styles';
import { InvitationNotice } from './invitation-notice';

export function EventDetail({ event, status }: { event: SchoolEvent; status: InvitationStatus }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { formatDay } = useFormatters();
  const isAttendanceOpen = useIsAttendanceOpen(event);
  const isUpcoming = event.date >= useSchoolDay() && status !== 'cancelled';
  const isGateStaff = hasRole(user, GATE_ROLES);
  const isEditable = user.role === 'admin' && status !== 'cancelled';

  const editButton = isEditable && (
    <IconButton
      icon="create-outline"
      label={t('events.edit')}
      onPress={() => router.push(`/admin/events/${event.id}`)}
    />
  );
  const entranceButton = isGateStaff ? (
    <Button
      icon="scan-outline"
      label={t('events.scan.open')}
      onPress={() => router.push(`/event-attendance/${event.id}/scan`)}
    />
  ) : (
    status !== 'notInvited' && (
      <Button icon="qr-code-outline" label={t('home.showCredential')} onPress={() => router.dismissTo('/credential')} />
    )
  );

  return (
    <Screen title={t('events.detailTitle')} action={editButton} footer={isAttendanceOpen && entranceButton}>
      <HeroCard icon={ICON_BY_EVENT_KIND[event.kind]} caption={t(`events.kinds.${event.kind}`)}>
        <Text role="heading" variant="hero">
          {event.title}
        </Text>
        <HeroDetail icon="calendar-outline" text={`${formatDay(event.date)}, ${event.time}`} />
        <HeroDetail icon="location-outline" text={event.location} />
      </HeroCard>
      <InvitationNotice event={event} status={status} />
      {event.description !== '' && (
        <Card>
          <SectionLabel>{t('events.about')}</SectionLabel>
          <Text selectable>{event.description}</Text>
        </Card>
      )}
      <AudienceRow event={event} />
      {isGateStaff && <AttendeeCountRow eventId={event.id} />}
      {isGateStaff && isUpcoming && !isAttendanceOpen && (
        <Text variant="caption" color="muted" isCentered>
          {t('reasons.eventNotToday')}
        </Text>
      )}
      {isEditable && isUpcoming && <CancelEventButton event={event} />}
    </Screen>
  );
}
