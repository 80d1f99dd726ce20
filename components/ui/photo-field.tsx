import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import { useServices } from '@/contexts/services-context';
import type { PhotoSource, PickedFile, PickResult } from '@/services/file-picker/file-picker';
import { Button } from './button';
import { Field, type FieldProps } from './field';
import { Photo } from './photo';
import { PickFailureNotice } from './pick-failure-notice';

interface PhotoFieldProps extends FieldProps {
  personName: string;
  /** The stored photo, shown until a file is picked. */
  currentUrl?: string | null;
  value: PickedFile | null;
  onChange(file: PickedFile): void;
}

/** Picks a portrait. The form keeps the file and uploads it on submit, so a failed upload can be retried. */
export function PhotoField({ personName, currentUrl = null, value, onChange, ...field }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const [pickStatus, setPickStatus] = useState<PickResult['status'] | null>(null);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const result = await filePicker.pickPhoto(source, 'portrait');
    setPickStatus(result.status);
    if (result.status === 'picked') onChange(result.file);
  }

  return (
    <Field {...field}>
      <View style={layout.row}>
        <Photo name={personName} url={currentUrl} localUri={value?.uri} size={104} />
        <View style={[layout.fill, layout.tightStack]}>
          <Button
            isCompact
            variant="secondary"
            icon="camera-outline"
            label={t('common.takePhoto')}
            onPress={() => pickPhoto('camera')}
          />
          <Button
            isCompact
            variant="secondary"
            icon="images-outline"
            label={t('common.choosePhoto')}
            onPress={() => pickPhoto('gallery')}
          />
        </View>
      </View>
      <PickFailureNotice status={pickStatus} />
    </Field>
  );
}
