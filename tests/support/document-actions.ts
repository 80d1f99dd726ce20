import type { Page } from '@playwright/test';
import { expect, getLocalNotificationTitles, openTab, pressButton } from './browser';

/** The tile's accessible name may end with a badge count. */
export async function openHomeTile(page: Page, label: string) {
  // The tiles move when the card above them loads, and a click during that move is lost.
  await page
    .getByRole('progressbar', { name: /^(Loading|Cargando)$/ })
    .first()
    .waitFor({ state: 'hidden' });
  await pressButton(page, new RegExp(`^${label}(, \\d+ .+)?$`));
}

/** Encodes a JPEG of a note, of about 2 MB. The noise keeps it from compressing, like a camera sensor's. */
export async function createNotePhoto(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2700, height: 2025 });
    const context = canvas.getContext('2d');
    const image = context.createImageData(canvas.width, canvas.height);
    for (let index = 0; index < image.data.length; index += 4) {
      image.data.fill(215 + Math.random() * 34, index, index + 3);
      image.data[index + 3] = 255;
    }
    context.putImageData(image, 0, 0);
    context.font = '150px serif';
    context.fillText('Riverside Pediatrics', 200, 650);
    context.font = '100px serif';
    context.fillText('Sofía needs one day of rest at home.', 200, 950);
    return canvas.toDataURL('image/jpeg', 0.92);
  });
  return { name: 'note.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

/** Reads the open document's PDF, requests the confirmation code, and returns it from the notification. */
export async function readAndRequestCode(page: Page) {
  await pressButton(page, 'Read the document');
  await expect(page.getByTitle('PDF')).toBeVisible();
  await pressButton(page, 'Done');
  await pressButton(page, 'Send me the code');
  const findCode = async () => (await getLocalNotificationTitles(page)).join().match(/\d{6}/)?.[0];
  await expect.poll(findCode).toBeDefined();
  await expect(page.getByText('Code sent. Check your notifications.')).toBeVisible();
  return findCode();
}

export async function drawOnSignaturePad(page: Page) {
  const pad = page.getByRole('img', { name: /^Signature pad/ });
  await pad.scrollIntoViewIfNeeded();
  const { x, y } = await pad.boundingBox();
  await page.mouse.move(x + 70, y + 80);
  await page.mouse.down();
  for (let step = 1; step <= 20; step += 1)
    await page.mouse.move(
      x + 50 + step * 10 + Math.cos(step * 1.5) * 20,
      y + 80 - Math.sin(step * 1.5) * (55 - step * 2),
    );
  await page.mouse.up();
}

export async function openMedicalSection(staffPage: Page, studentName: string) {
  await openTab(staffPage, 'Students');
  await staffPage.getByRole('textbox').fill(studentName);
  await pressButton(staffPage, new RegExp(`^${studentName}`));
  await pressButton(staffPage, 'Medical record');
}
