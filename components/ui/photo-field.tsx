import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '@/constants/layout';
import { useServices } from '@/contexts/services-context';
import type { PhotoSource, PickedFile, PickResult } from '@/services/file-picker/file-picker';
import { Button } from './button';
import { Field, type FieldProps } from './field';
import { Photo } from './photo';
import { PickFailureNotice } from './pick-failure-notice';

const MIN_BUTTON_WIDTH = 160;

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
  const { fontScale } = useWindowDimensions();
  const [pendingSource, setPendingSource] = useState<PhotoSource | null>(null);
  const [pickStatus, setPickStatus] = useState<PickResult['status'] | null>(null);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setPendingSource(source);
    const result = await filePicker.pickPhoto(source, 'portrait');
    setPendingSource(null);
    setPickStatus(result.status);
    if (result.status === 'picked') onChange(result.file);
  }

  return (
    <Field {...field}>
      <View style={[layout.row, styles.row]}>
        <Photo name={personName} url={currentUrl} localUri={value?.uri} size={104} />
        <View style={[layout.tightStack, styles.buttons, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>
          <Button
            isCompact
            variant="secondary"
            icon="camera-outline"
            label={t('common.takePhoto')}
            isLoading={pendingSource === 'camera'}
            onPress={() => pickPhoto('camera')}
          />
          <Button
            isCompact
            variant="secondary"
            icon="images-outline"
            label={t('common.choosePhoto')}
            isLoading={pendingSource === 'gallery'}
            onPress={() => pickPhoto('gallery')}
          />
        </View>
      </View>
      <PickFailureNotice status={pickStatus} />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'center' },
  buttons: { flexGrow: 1, flexShrink: 1 },
});
