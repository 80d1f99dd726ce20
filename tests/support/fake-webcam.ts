import { chromium, type Locator } from '@playwright/test';
import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import { getLaunchOptions } from '@/tests/config/chromium';

const FRAME_SIZE = 640;

/** Encodes one greyscale frame in the YUV4MPEG2 format that Chromium's fake camera plays. */
function convertToVideo(png: Buffer) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME_SIZE}" height="${FRAME_SIZE}"><rect width="100%" height="100%"/><image x="34" y="34" width="572" height="572" href="data:image/png;base64,${png.toString('base64')}"/></svg>`;
  const { pixels } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  const luma = Buffer.from(pixels.filter((_, index) => index % 4 === 1));
  const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, 128)]);
}

/** Replaces the video at `videoPath`. Chromium reads the file each time its camera starts. */
export async function writeElementVideo(element: Locator, videoPath: string) {
  writeFileSync(videoPath, convertToVideo(await element.screenshot()));
}

/** Launches a Chromium whose camera shows a screenshot of `element` on black. */
export async function launchBrowserFilming(element: Locator, videoPath: string) {
  await writeElementVideo(element, videoPath);
  return chromium.launch(
    getLaunchOptions([
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ]),
  );
}
