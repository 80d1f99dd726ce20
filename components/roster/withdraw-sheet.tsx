import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { CheckboxRow } from '@/components/ui/choice-rows';
import { List } from '@/components/ui/list';
import { RefusalNotice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { splitIntoBatches } from '@/domain/database/batches';
import { findById } from '@/domain/directory/directory';
import { MAX_BATCH_STUDENT_COUNT } from '@/domain/roster/commands';
import type { Student } from '@/domain/school/student';
import { useCommand } from '@/hooks/data/use-command';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { showToast } from '@/stores/toast-store';
import { joinDetails } from '@/utils/format';
import { toggleItem } from '@/utils/selection';

interface WithdrawSheetProps {
  importId: string;
  students: readonly Student[];
  onClose(): void;
}

export function WithdrawSheet({ importId, students, onClose }: WithdrawSheetProps): ReactNode {
  const { t } = useTranslation();
  const groups = useGateCollection('groups');
  const { runCommand, isPending, refusal } = useCommand('withdrawUnlistedStudents');
  // Starts empty: the file may hold only one group, and every other student would then be unlisted.
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedIdSet = new Set(selectedIds);

  async function withdrawStudents(): Promise<void> {
    for (const studentIds of splitIntoBatches(selectedIds, MAX_BATCH_STUDENT_COUNT))
      if (!(await runCommand({ importId, studentIds })).isAccepted) return;
    showToast(t('roster.unlisted.done', { count: selectedIds.length }));
    onClose();
  }

  const header = (
    <View style={layout.stack}>
      <Text color="secondary">{t('roster.unlisted.message')}</Text>
      <CheckboxRow
        title={t('roster.unlisted.selectAll')}
        isChecked={students.every(({ id }) => selectedIdSet.has(id))}
        onChange={(isChecked) => setSelectedIds(isChecked ? students.map(({ id }) => id) : [])}
      />
    </View>
  );
  const footer = (
    <>
      <RefusalNotice refusal={refusal} />
      <Button
        variant="destructive"
        label={t('roster.unlisted.confirm', { count: selectedIds.length })}
        isDisabled={selectedIds.length === 0}
        isLoading={isPending}
        onPress={withdrawStudents}
      />
    </>
  );
  return (
    <Sheet title={t('roster.unlisted.sheetTitle')} isScrollable={false} footer={footer} onClose={onClose}>
      <List
        header={header}
        items={students}
        getKey={({ id }) => id}
        emptyState={null}
        renderItem={({ id, name, photoUrl, groupId, externalId }) => (
          <CheckboxRow
            title={name}
            subtitle={joinDetails(
              findById(groups, groupId)?.name,
              externalId && t('school.recordId', { id: externalId }),
            )}
            leading={<Photo name={name} url={photoUrl} />}
            isChecked={selectedIdSet.has(id)}
            onChange={() => setSelectedIds(toggleItem(selectedIds, id))}
          />
        )}
      />
    </Sheet>
  );
}
