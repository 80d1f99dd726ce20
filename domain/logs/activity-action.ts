import type { RedemptionAction } from '@/domain/account/redemption';
import type { CommandName } from '@/domain/commands/command-table';
import type { GateActionType } from '@/domain/gate/operation';

export type ActivityAction = CommandName | GateActionType | RedemptionAction;
