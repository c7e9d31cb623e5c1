/** Posts JSON to the stand-in server, and gives its answer. */
export const deskClient =
  (origin: string) =>
  async <T = void>(path: string, body: object = {}) => {
    const response = await fetch(origin + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${path} answered ${response.status}`);
    }
    return (response.status === 204 ? undefined : await response.json()) as T;
  };
