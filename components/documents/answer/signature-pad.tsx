import { base64 } from '@scure/base';
import { type ReactNode, type Ref, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { SignatureFrame } from '@/components/documents/signature-frame';
import { TextButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { SectionLabel } from '@/components/ui/section-label';
import { layout } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { createStrokePath, isSignature, type Point, SIGNATURE_SIZE, type Stroke } from '@/domain/documents/signature';
import { useContainerWidth } from '@/hooks/ui/use-container-width';

export interface SignaturePadHandle {
  /** Returns the same array until the drawing changes, so that a retry does not upload it again. */
  exportPng(): Promise<Uint8Array | null>;
}

interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  signerName: string;
  error?: string;
  /** Must keep its identity between renders. */
  onSignedChange(isSigned: boolean): void;
}

/** Resolves to null when the native view returns no image. */
function renderPng(svg: Svg): Promise<Uint8Array | null> {
  return new Promise((resolve) => svg.toDataURL((data) => resolve(data ? base64.decode(data) : null)));
}

/** Keeps the strokes in its own state, so that drawing does not render the whole screen again. */
export function SignaturePad({ ref, signerName, error, onSignedChange }: SignaturePadProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, onLayout } = useContainerWidth();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const svgRef = useRef<Svg>(null);
  const lastExport = useRef<{ strokes: Stroke[]; png: Uint8Array } | null>(null);
  const isSigned = isSignature(strokes);

  useEffect(() => onSignedChange(isSigned), [isSigned, onSignedChange]);

  useImperativeHandle(ref, () => ({
    async exportPng() {
      if (lastExport.current?.strokes === strokes) return lastExport.current.png;
      const png = svgRef.current && (await renderPng(svgRef.current));
      lastExport.current = png && { strokes, png };
      return png;
    },
  }));

  const drawGesture = useMemo(() => {
    const scale = SIGNATURE_SIZE.width / width;
    const scalePoint = ({ x, y }: Point): Point => ({ x: x * scale, y: y * scale });
    const startStroke = (point: Point): void => setStrokes((previous) => [...previous, [scalePoint(point)]]);
    const extendStroke = (point: Point): void =>
      setStrokes((previous) => [...previous.slice(0, -1), [...(previous.at(-1) ?? []), scalePoint(point)]]);
    // With no minimum distance, the pan activates before the scroll view or the back swipe can claim the touch.
    return Gesture.Pan().runOnJS(true).minDistance(0).maxPointers(1).onBegin(startStroke).onUpdate(extendStroke);
  }, [width]);

  return (
    <Card borderColor={error ? 'danger' : 'border'}>
      <View style={[layout.row, styles.header]}>
        <SectionLabel>{t('documents.signature.label')}</SectionLabel>
        <TextButton label={t('common.clear')} isDisabled={strokes.length === 0} onPress={() => setStrokes([])} />
      </View>
      <Field label={t('documents.signature.label')} isLabelHidden error={error}>
        <SignatureFrame signerName={signerName} hint={strokes.length === 0 ? t('documents.signature.hint') : null}>
          <GestureDetector gesture={drawGesture}>
            <View
              accessible
              role="img"
              aria-label={t('documents.signature.pad')}
              onLayout={onLayout}
              style={layout.fill}
            >
              <Svg
                ref={svgRef}
                width="100%"
                height="100%"
                viewBox={`0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`}
              >
                <Path
                  d={strokes.map(createStrokePath).join('')}
                  fill="none"
                  stroke={colors.navy}
                  strokeWidth={4.5}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              </Svg>
            </View>
          </GestureDetector>
        </SignatureFrame>
      </Field>
    </Card>
  );
}

// The button's touch target is taller than its text, so the header overlaps the card's spacing.
const styles = StyleSheet.create({ header: { justifyContent: 'space-between', marginVertical: -12 } });
