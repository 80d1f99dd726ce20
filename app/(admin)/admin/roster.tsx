import { type ReactNode, useState } from 'react';
import { ImportProgress } from '@/components/roster/import-progress';
import { RosterPreview } from '@/components/roster/roster-preview';
import { RosterStart } from '@/components/roster/roster-start';
import { useServices } from '@/contexts/services-context';
import { useRosterFile } from '@/hooks/roster/use-roster-file';
import type { RosterDraft } from '@/hooks/roster/use-roster-draft';
import { createRosterImport, type RosterImport } from '@/stores/roster/roster-import';

export default function RosterScreen(): ReactNode {
  const services = useServices();
  const picker = useRosterFile();
  const [rosterImport, setRosterImport] = useState<RosterImport | null>(null);

  function startImport({ plan, comparison }: RosterDraft): void {
    setRosterImport(createRosterImport(services, plan, comparison));
  }

  if (rosterImport) return <ImportProgress rosterImport={rosterImport} />;
  if (!picker.file) return <RosterStart picker={picker} />;
  return (
    <RosterPreview key={picker.file.id} file={picker.file} onChangeFile={picker.pickFile} onImport={startImport} />
  );
}
