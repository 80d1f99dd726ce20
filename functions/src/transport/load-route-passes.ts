import { type BoardingPass, boardingPassesCollection } from '@/domain/transport/boarding-pass';
import type { DocumentReader } from '@/functions/src/database/document-reader';

export function loadRoutePasses(reader: DocumentReader, routeId: string): Promise<BoardingPass[]> {
  return reader.query(boardingPassesCollection, { where: [['routeId', '==', routeId]] });
}
