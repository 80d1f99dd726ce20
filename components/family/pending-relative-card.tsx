import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Columns } from '@/components/ui/columns';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import type { User } from '@/domain/account/user';
import { ConfirmRelativeSheet } from './confirm-relative-sheet';
import { DeleteRelativeSheet } from './delete-relative-sheet';

const MIN_BUTTON_WIDTH = 110;

export function PendingRelativeCard({ relative }: { relative: User }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'confirm' | 'decline' | null>(null);
  const { name, photoUrl } = relative;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Card testID="pending-relative" borderColor="accent">
      <View style={layout.row}>
        <Photo name={name} url={photoUrl} size={56} />
        <View style={layout.fill}>
          <Text variant="title">{t('family.pending.title', { name })}</Text>
          <Text variant="caption" color="muted">
            {t(photoUrl ? 'family.pending.checkPhoto' : 'family.pending.noPhoto')}
          </Text>
        </View>
      </View>
      <Columns minColumnWidth={MIN_BUTTON_WIDTH}>
        <Button
          isCompact
          variant="secondary"
          label={t('family.pending.decline')}
          onPress={() => setOpenSheet('decline')}
        />
        <Button
          isCompact
          variant="gold"
          label={t('family.pending.confirm')}
          isDisabled={!photoUrl}
          onPress={() => setOpenSheet('confirm')}
        />
      </Columns>
      {openSheet === 'confirm' && photoUrl !== null && (
        <ConfirmRelativeSheet relative={relative} photoUrl={photoUrl} onClose={closeSheet} />
      )}
      {openSheet === 'decline' && <DeleteRelativeSheet relative={relative} onClose={closeSheet} />}
    </Card>
  );
}
