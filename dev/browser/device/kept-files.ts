import type { KeptFiles } from '../../../src/device';

const shelf = () => caches.open('outbox');

export const keptFiles: KeptFiles = {
  keep: async (id, uri) =>
    (await shelf()).put(
      `/${id}`,
      new Response(await (await fetch(uri)).blob()),
    ),
  locate: async id =>
    URL.createObjectURL(await (await (await shelf()).match(`/${id}`))!.blob()),
  list: async () =>
    (await (await shelf()).keys()).map(({ url }) =>
      new URL(url).pathname.slice(1),
    ),
  async remove(id) {
    await (await shelf()).delete(`/${id}`);
  },
};
