import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExitScheduleOptions, useGroupOptions } from '@/components/school/use-record-options';
import { Button } from '@/components/ui/button';
import { ColorDot } from '@/components/ui/chip';
import { RadioRow } from '@/components/ui/choice-rows';
import { RefusalNotice } from '@/components/ui/notice';
import type { Option } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { TileGrid } from '@/components/ui/tile';
import { layout } from '@/constants/layout';
import { type AssignmentCommand, useBulkAssignment } from '@/hooks/school/use-bulk-assignment';
import { showToast } from '@/stores/toast-store';

const MIN_OPTION_WIDTH = 170;
const ASSIGNMENT_COMMANDS: readonly AssignmentCommand[] = ['assignGroup', 'assignExitSchedule'];
const LIST_HREFS: Record<AssignmentCommand, string> = {
  assignGroup: '/admin/groups',
  assignExitSchedule: '/admin/exit-schedules',
};

interface BulkActionsProps {
  studentIds: readonly string[];
  onAssigned(): void;
}

interface AssignmentSheetProps extends BulkActionsProps {
  command: AssignmentCommand;
  options: readonly Option<string>[];
  onClose(): void;
}

function AssignmentSheet({ command, options, studentIds, onAssigned, onClose }: AssignmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { assignStudents, isPending, refusal } = useBulkAssignment(command);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const title = t(`school.students.${command}.action`);
  const count = studentIds.length;

  async function submitAssignment(): Promise<void> {
    if (selectedId === null || !(await assignStudents(selectedId, studentIds))) return;
    showToast(t('school.students.assigned', { count }));
    onAssigned();
  }

  const footer =
    options.length === 0 ? (
      <Button
        icon="add"
        label={t(`school.students.${command}.missing`)}
        onPress={() => router.push(LIST_HREFS[command])}
      />
    ) : (
      <>
        <RefusalNotice refusal={refusal} />
        <Button
          label={t('school.students.assignTo', { count })}
          isDisabled={selectedId === null}
          isLoading={isPending}
          onPress={submitAssignment}
        />
      </>
    );

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <TileGrid minTileWidth={MIN_OPTION_WIDTH}>
        {options.map(({ value, label, colorHex }) => (
          <RadioRow
            key={value}
            title={label}
            leading={colorHex ? <ColorDot colorHex={colorHex} size={16} /> : undefined}
            isChecked={value === selectedId}
            onChange={() => setSelectedId(value)}
          />
        ))}
      </TileGrid>
    </Sheet>
  );
}

export function BulkActions(props: BulkActionsProps): ReactNode {
  const { t } = useTranslation();
  const [openCommand, setOpenCommand] = useState<AssignmentCommand | null>(null);
  const optionsByCommand = { assignGroup: useGroupOptions(), assignExitSchedule: useExitScheduleOptions() };
  return (
    <View style={layout.row}>
      {ASSIGNMENT_COMMANDS.map((command) => (
        <Button
          key={command}
          isCompact
          label={t(`school.students.${command}.action`)}
          isDisabled={props.studentIds.length === 0}
          onPress={() => setOpenCommand(command)}
          style={layout.fill}
        />
      ))}
      {openCommand && (
        <AssignmentSheet
          {...props}
          command={openCommand}
          options={optionsByCommand[openCommand]}
          onClose={() => setOpenCommand(null)}
        />
      )}
    </View>
  );
}
