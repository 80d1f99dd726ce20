import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { findById } from '@/domain/directory/directory';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useFormatters } from '@/hooks/time/use-formatters';
import { LiftRestrictionSheet, type RestrictionSheetProps } from './lift-restriction-sheet';

export function RestrictionSheet({ item, onClose }: RestrictionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const groups = useGateCollection('groups');
  const creatorName = findById(useGateCollection('users'), item.createdBy)?.name;
  const [isLifting, setIsLifting] = useState(false);
  if (isLifting) return <LiftRestrictionSheet item={item} onClose={() => setIsLifting(false)} />;

  return (
    <Sheet
      title={t('restrictions.sheetTitle')}
      onClose={onClose}
      footer={<Button variant="danger" label={t('restrictions.lift.open')} onPress={() => setIsLifting(true)} />}
    >
      <View style={layout.row}>
        <Photo name={item.name} url={item.photoUrl} size={96} />
        <View style={layout.fill}>
          <Text variant="header">{item.name}</Text>
          {creatorName ? <Text color="secondary">{t('restrictions.addedBy', { name: creatorName })}</Text> : null}
          <Text variant="caption" color="muted">
            {formatDateTime(item.createdAt)}
          </Text>
        </View>
      </View>
      {item.note !== '' && <Notice tone="muted" icon="document-text-outline" message={item.note} />}
      <SectionLabel>{t('restrictions.mayNotCollect')}</SectionLabel>
      {item.students.map(({ id, name, photoUrl, groupId }) => (
        <Row
          key={id}
          leading={<Photo name={name} url={photoUrl} />}
          title={name}
          subtitle={findById(groups, groupId)?.name}
        />
      ))}
      {item.userId !== null && (
        <Button
          variant="secondary"
          icon="person-outline"
          label={t('restrictions.openAccount')}
          onPress={() => router.push(`/admin/people/${item.userId}`)}
        />
      )}
    </Sheet>
  );
}
