import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GateActionNotice } from '@/components/gate/gate-action-notice';
import { Button, type ButtonProps } from '@/components/ui/button';
import { layout } from '@/constants/layout';
import { createEnqueueAction, createEntryAction, createExitAction } from '@/domain/gate/card-actions';
import type { GateActionOf } from '@/domain/gate/operation';
import { getSubjectProfile } from '@/domain/gate/subject';
import { getFirstName } from '@/domain/text/names';
import { useIsOnline } from '@/hooks/data/use-is-online';
import type { GateActionControl } from '@/hooks/gate/use-gate-action';
import type { ScanCardModel } from '@/hooks/gate/use-scan-card';
import { formatList } from '@/utils/format';

/** At a `fontScale` of 1. With less, Entry and Exit wrap to two rows. */
const MIN_BUTTON_WIDTH = 80;
/** Above this `fontScale`, Entry and Exit have no icon, so that they share a row and leave room for the students. */
const MAX_ICON_FONT_SCALE = 1.15;

interface CardActionsProps {
  card: ScanCardModel;
  control: GateActionControl;
  onAccepted(): void;
}

/** The panel shows the master's live answer, which an earlier refusal would contradict. */
function isShownByValidationPanel({ state }: GateActionControl, { students }: ScanCardModel): boolean {
  const reason = state.status === 'refused' ? state.refusal.reason : null;
  const hasValidation = students.some(({ status }) => status.exitValidationId !== null);
  return hasValidation && (reason === 'validationRequired' || reason === 'validationDenied');
}

export function CardActions({ card, control, onAccepted }: CardActionsProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { scan, selectedStudents, acknowledgedIds, island } = card;
  const selection = { identification: scan.identification, selectedStudents, acknowledgedIds };
  const { fontScale } = useWindowDimensions();
  const hasIcons = fontScale <= MAX_ICON_FONT_SCALE;
  const halfButtonStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };

  function getButtonProps(action: GateActionOf<'entry' | 'exit' | 'enqueue'>): ButtonProps {
    const studentNames = selectedStudents
      .filter(({ student }) => action.studentIds.includes(student.id))
      .map(({ student }) => getFirstName(student.name));
    const successMessage = t(`gate.accepted.${action.type}`, {
      names: formatList(studentNames, t) || t('gate.card.adultOnly', { name: getSubjectProfile(scan.subject).name }),
      island: island?.name,
    });
    return {
      label: t(`gate.actions.${action.type}`),
      isLoading: control.pendingType === action.type,
      isDisabled: control.pendingType !== null || card.isInputDelayed,
      onPress: async () => {
        if (await control.submitAction(action, successMessage)) onAccepted();
      },
    };
  }

  return (
    <>
      {!isShownByValidationPanel(control, card) && <GateActionNotice state={control.state} />}
      {island && (
        <Button
          {...getButtonProps(createEnqueueAction(selection, island.id))}
          icon="car-outline"
          variant={isOnline ? 'primary' : 'secondary'}
        />
      )}
      <View style={layout.wrap}>
        <Button
          {...getButtonProps(createEntryAction(selection))}
          icon={hasIcons ? 'enter-outline' : undefined}
          variant="secondary"
          style={halfButtonStyle}
        />
        <Button
          {...getButtonProps(createExitAction(selection))}
          icon={hasIcons ? 'exit-outline' : undefined}
          variant={island && !isOnline ? 'primary' : 'secondary'}
          style={halfButtonStyle}
        />
      </View>
    </>
  );
}
