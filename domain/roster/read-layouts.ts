import { parseId, readText } from './cell-values';
import type { RosterSettings } from './column-mapping';
import { groupByKeys } from './grouping';
import { isInactiveStudent, readContacts, readEntry } from './read-row';
import type { TableRow } from './read-table';
import type { OmittedContact, RosterEntries, RosterEntry } from './roster-entry';

const STUDENT_ROLE_PATTERN = /^(student|alumn[oa]|estudiante)$/i;
const CONTACT_ROLE_PATTERN = /^(parent|guardian|relative|madre|padre|tutora?|familiar)$/i;
const STAFF_ROLE_PATTERN = /^(teacher|aide|proctor|counselor|principal|staff|\w*administrator)$/i;

function readContactColumns(rows: readonly TableRow[], settings: RosterSettings): RosterEntries {
  const entries = rows
    .filter((row) => !isInactiveStudent(row, settings.mapping))
    .map((row) => readEntry(row, settings.mapping, readContacts(row, settings)));
  return { entries, omittedContacts: [] };
}

/** Reads `users.csv`, where each person has a row and either side of a link may list the other as an agent. */
function readOneRoster(rows: readonly TableRow[], settings: RosterSettings): RosterEntries {
  const { mapping } = settings;
  const people = rows.map((row) => ({
    row,
    id: parseId(readText(row.cells, mapping.student.id)) ?? '',
    role: readText(row.cells, mapping.student.role),
    agentIds: readText(row.cells, mapping.student.agentIds)
      .split(/ ?[,;|] ?/)
      .flatMap((agentId) => parseId(agentId) ?? []),
  }));
  const peopleById = groupByKeys(people, ({ id }) => [id]);
  const peopleByAgentId = groupByKeys(people, ({ agentIds }) => agentIds);
  const unlinkedContacts = new Set(people.filter(({ role }) => CONTACT_ROLE_PATTERN.test(role)));
  const entries: RosterEntry[] = [];
  const omittedContacts: OmittedContact[] = [];

  for (const { row, id, role, agentIds } of people) {
    const { rowNumber } = row;
    if (CONTACT_ROLE_PATTERN.test(role) || STAFF_ROLE_PATTERN.test(role) || isInactiveStudent(row, mapping)) continue;

    const agents = [
      ...new Set([...agentIds.flatMap((agentId) => peopleById.get(agentId) ?? []), ...(peopleByAgentId.get(id) ?? [])]),
    ].filter((agent) => !STUDENT_ROLE_PATTERN.test(agent.role));
    const entry = readEntry(
      row,
      mapping,
      agents.flatMap((agent) => readContacts(agent.row, settings)),
    );
    if (!STUDENT_ROLE_PATTERN.test(role)) entry.errors.push({ rowNumber, cause: 'unknownRole', value: role });
    for (const agent of agents) {
      unlinkedContacts.delete(agent);
      if (agent.row.hasExtraCells) entry.errors.unshift({ rowNumber: agent.row.rowNumber, cause: 'extraCells' });
    }
    for (const agentId of agentIds)
      if (!peopleById.has(agentId)) omittedContacts.push({ rowNumber, name: agentId, cause: 'notInFile' });
    entries.push(entry);
  }

  for (const { rowNumber, name } of [...unlinkedContacts].flatMap(({ row }) => readContacts(row, settings)))
    omittedContacts.push({ rowNumber, name, cause: 'noStudent' });
  return { entries, omittedContacts };
}

export function readEntries(rows: readonly TableRow[], settings: RosterSettings): RosterEntries {
  return settings.mapping.layout === 'oneRoster' ? readOneRoster(rows, settings) : readContactColumns(rows, settings);
}
