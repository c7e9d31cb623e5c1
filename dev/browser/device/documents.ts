import { refuseUnless } from '../../../domain/common/refusal';
import type { Documents } from '../../../src/device';

const offer = (href: string, download: string) =>
  Object.assign(document.createElement('a'), { href, download }).click();

export const documents: Documents = {
  async download(url) {
    const response = await fetch(url);
    refuseUnless(response.ok, response.status === 404 ? 'notFound' : 'offline');
    return URL.createObjectURL(await response.blob());
  },
  view: async ({ uri, name }) => offer(uri, name),
  // Object URLs end with the page.
  async forget() {},
  async readBase64(uri) {
    const reader = new FileReader();
    reader.readAsDataURL(await (await fetch(uri)).blob());
    await new Promise(resolve => (reader.onloadend = resolve));
    return String(reader.result).split(',')[1] ?? '';
  },
  async save({ name, mime, base64 }) {
    offer(`data:${mime};base64,${base64}`, name);
    return true;
  },
};
