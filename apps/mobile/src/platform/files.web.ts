import { MINUTE } from '@dispatch/domain';
import type { PickedFile } from './files';

export async function pickSpreadsheet(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: '.csv,.tsv,.txt,.xlsx',
    hidden: true,
  });
  // Safari reports no choice on an input that is outside the page.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  if (!file) return null;
  const read = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
  return { name: file.name, size: file.size, read };
}

export async function saveFile(name: string, type: string, bytes: Uint8Array): Promise<boolean> {
  const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // The browser starts reading it some time after the click.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  return true;
}
