import type { TestServer } from './test-server';

const METHOD_ORDER = ['get', 'put', 'patch', 'post', 'delete'];

/** Every route of the OpenAPI document. Those that delete come last. */
export function describeRoutes(server: TestServer) {
  return Object.entries(server.http.swagger().paths)
    .flatMap(([fullPath, operations]) =>
      Object.entries(operations).map(([method, operation]) => {
        const path = fullPath.replace('/api/v1', '');
        return { name: `${method.toUpperCase()} ${path}`, method, path, operation };
      }),
    )
    .sort(
      (first, second) => METHOD_ORDER.indexOf(first.method) - METHOD_ORDER.indexOf(second.method),
    );
}
