import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectedFilePreview } from '@/components/documents/files/selected-file-preview';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { Tile, TileGrid } from '@/components/ui/tile';
import type { FileSelection, FileSource } from '@/hooks/documents/use-file-selection';

const MIN_SOURCE_TILE_WIDTH = 80;

const FILE_SOURCES: { source: FileSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'gallery', icon: 'images-outline' },
  { source: 'files', icon: 'folder-open-outline' },
];

interface JustificationPickerProps {
  label: string;
  selection: FileSelection;
  isSending: boolean;
}

export function JustificationPicker({ label, selection, isSending }: JustificationPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionLabel>{label}</SectionLabel>
      <SelectedFilePreview selection={selection} isDisabled={isSending} />
      {!selection.file && (
        <>
          <Text color="secondary">{t('attendance.justification.hint')}</Text>
          <TileGrid minTileWidth={MIN_SOURCE_TILE_WIDTH}>
            {FILE_SOURCES.map(({ source, icon }) => (
              <Tile
                key={source}
                icon={icon}
                label={t(`attendance.justification.${source}`)}
                onPress={() => selection.pickFile(source)}
              />
            ))}
          </TileGrid>
        </>
      )}
    </Card>
  );
}
