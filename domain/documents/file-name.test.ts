import { createFileName } from './file-name';

it.each([
  ['Autorización 4 B', 'autorizacion-4-b.pdf'],
  ['../Rules 2026/2027', 'rules-2026-2027.pdf'],
  ['通知', 'file.pdf'],
])('createFileName converts %j to %j', (title, expected) => {
  expect(createFileName(title, 'application/pdf')).toBe(expected);
});
