import { LinearGradient } from 'expo-linear-gradient';
import { openSettings } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { Button } from '@/components/ui/button';
import { navigateBack } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { LightStatusBar } from '@/components/ui/light-status-bar';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { SIZE, SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { DarkThemeScope, useTheme } from '@/contexts/theme-context';
import { useIsScreenVisible } from '@/hooks/account/use-is-screen-visible';
import { useCameraPermission } from '@/hooks/gate/use-camera-permission';
import { useScreenAwake } from '@/hooks/ui/use-screen-awake';
import type { QrPreviewProps } from '@/services/camera/camera';
import { createRepeatFilter } from '@/utils/repeat-filter';
import { CameraProblem } from './camera-problem';
import { DirectoryAge } from './directory-age';
import { SyncChip } from './sync-chip';
import { Viewfinder } from './viewfinder';

/** The gradient that keeps the header readable over a bright scene. */
const SCRIM_HEIGHT = 170;
/** The width at which the title, the sync chip and the torch fit on one row. */
const MIN_SINGLE_ROW_WIDTH = 360;

interface QrScannerProps {
  title: string;
  hint: string;
  isTab?: boolean;
  /** The camera keeps running while paused, so that the next scan needs no restart. */
  isPaused: boolean;
  /** Called once each time a QR comes into view. */
  onCode(text: string): void;
}

function FilteredPreview({ isPaused, onCode, ...props }: QrPreviewProps & { isPaused: boolean }): ReactNode {
  const { camera, clock } = useServices();
  const [isNewCode] = useState(() => createRepeatFilter(clock.getDeviceTime));
  // A preview may keep the first callback that it receives, so this one has a stable identity.
  const handleFrame = useLatestCallback((text: string) => {
    if (isNewCode(text, isPaused)) onCode(text);
  });
  return <camera.QrPreview {...props} onCode={handleFrame} />;
}

/** The camera area of a scanning screen, with its header, torch and permission states. Fills its parent. */
export function QrScanner({ title, hint, isTab, isPaused, onCode }: QrScannerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isVisible = useIsScreenVisible();
  const { permission, requestPermission } = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const canRequestPermission = permission === 'requestable';
  const isRunning = permission === 'granted' && !isUnavailable;
  const { width, fontScale } = useWindowDimensions();
  const isChipInHeader = isTab && width >= MIN_SINGLE_ROW_WIDTH * fontScale;
  useScreenAwake();

  const problem = isUnavailable ? (
    <CameraProblem problem="unavailable">
      <Button variant="gold" label={t('common.tryAgain')} onPress={() => setIsUnavailable(false)} />
    </CameraProblem>
  ) : (
    <CameraProblem problem="denied">
      {canRequestPermission && <Button variant="gold" label={t('gate.camera.allow')} onPress={requestPermission} />}
      <Button
        variant={canRequestPermission ? 'secondary' : 'gold'}
        label={t('common.openSettings')}
        onPress={openSettings}
      />
    </CameraProblem>
  );

  return (
    <DarkThemeScope>
      <View style={[layout.fill, { backgroundColor: colors.navy, paddingTop: top }]}>
        <LightStatusBar />
        {isRunning && isVisible && (
          <FilteredPreview
            isTorchOn={isTorchOn}
            isPaused={isPaused}
            onCode={onCode}
            onUnavailable={() => setIsUnavailable(true)}
          />
        )}
        <LinearGradient
          colors={[`${colors.navy}F2`, `${colors.navy}B3`, `${colors.navy}00`]}
          style={[styles.scrim, { height: top + SCRIM_HEIGHT }]}
        />
        <View style={[layout.column, styles.header]}>
          {!isTab && (
            <IconButton variant="translucent" icon="arrow-back" label={t('common.back')} onPress={navigateBack} />
          )}
          <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.3} style={layout.fill}>
            {title}
          </Text>
          {isChipInHeader && <SyncChip />}
          {isRunning && (
            <IconButton
              variant={isTorchOn ? 'gold' : 'translucent'}
              icon="flashlight-outline"
              label={t(isTorchOn ? 'gate.camera.torchOff' : 'gate.camera.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
        <View style={[layout.column, layout.row]}>
          {!isChipInHeader && <SyncChip />}
          <DirectoryAge />
        </View>
        {isRunning || permission === null ? <Viewfinder hint={hint} /> : problem}
      </View>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    minHeight: SIZE.touchTarget,
    marginTop: SPACING.tight,
  },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
});
