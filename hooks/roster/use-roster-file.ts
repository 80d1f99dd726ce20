import { useState } from 'react';
import { useServices } from '@/contexts/services-context';
import { createRefusal, type Refusal } from '@/domain/commands/result';
import { MAX_ROSTER_BYTE_COUNT, readRosterTable, type RosterTable } from '@/domain/roster/read-table';
import type { PickResult } from '@/services/file-picker/file-picker';

// Android file providers report a CSV under many types, and a workbook must be selectable to get its instructions.
const MIME_TYPES = ['*/*'];

export interface RosterFile {
  /** Differs for each pick, also of the same file. */
  id: string;
  name: string;
  table: RosterTable;
}

interface PickState {
  file: RosterFile | null;
  refusal: Refusal | null;
  isUnavailable: boolean;
}

export interface RosterFilePicker extends PickState {
  isPicking: boolean;
  pickFile(): Promise<void>;
}

const EMPTY_STATE: PickState = { file: null, refusal: null, isUnavailable: false };

function readPickResult(result: PickResult, id: string): PickState {
  if (result.status === 'tooLarge') return { ...EMPTY_STATE, refusal: createRefusal('rosterTooLarge') };
  if (result.status !== 'picked') return { ...EMPTY_STATE, isUnavailable: true };
  const table = readRosterTable(result.file.bytes);
  if (!table.isAccepted) return { ...EMPTY_STATE, refusal: table };
  return { ...EMPTY_STATE, file: { id, name: result.file.name, table: table.output } };
}

export function useRosterFile(): RosterFilePicker {
  const { filePicker, generateUuid } = useServices();
  const [state, setState] = useState(EMPTY_STATE);
  const [isPicking, setIsPicking] = useState(false);

  async function pickFile(): Promise<void> {
    setIsPicking(true);
    const result = await filePicker.pickFile(MIME_TYPES, MAX_ROSTER_BYTE_COUNT);
    if (result.status !== 'cancelled') setState(readPickResult(result, generateUuid()));
    setIsPicking(false);
  }

  return { ...state, isPicking, pickFile };
}
