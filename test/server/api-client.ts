/** Calls routes under /api/v1. `body` is parsed JSON, or a Buffer for any other content type. */
export function createApiClient(instance: { url: string }, token?: string, defaultHeaders = {}) {
  async function sendRequest(method: string, path: string, init: RequestInit = {}) {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const response = await fetch(`${instance.url}/api/v1${path}`, {
      ...init,
      method,
      headers: { ...defaultHeaders, ...authorization, ...init.headers },
    });
    const content = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: isJson ? JSON.parse(content.toString()) : content,
    };
  }

  /** A string `body` is sent as it is. */
  function sendJson(method: string, path: string, body?: object | string) {
    if (body === undefined) return sendRequest(method, path);
    return sendRequest(method, path, {
      headers: { 'content-type': 'application/json' },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
  }

  return {
    get: (path: string) => sendRequest('GET', path),
    delete: (path: string) => sendRequest('DELETE', path),
    post: (path: string, body?: object | string) => sendJson('POST', path, body),
    put: (path: string, body?: object) => sendJson('PUT', path, body),
    patch: (path: string, body?: object) => sendJson('PATCH', path, body),
    uploadFile(path: string, content: Buffer, fileName = 'photo.jpg') {
      const body = new FormData();
      body.append('file', new Blob([content]), fileName);
      return sendRequest('POST', path, { body });
    },
  };
}
