import type { TestServer } from './test-server';

const METHOD_ORDER = ['get', 'put', 'patch', 'post', 'delete'];

function getRank({ method, path }) {
  return METHOD_ORDER.indexOf(path.endsWith('/remove') ? 'delete' : method);
}

/** Every route of the OpenAPI document. Those that delete come last. */
export function describeRoutes(server: TestServer) {
  return Object.entries(server.http.swagger().paths)
    .flatMap(([fullPath, operations]) =>
      Object.entries(operations).map(([method, operation]) => {
        const path = fullPath.replace('/api/v1', '');
        return { name: `${method.toUpperCase()} ${path}`, method, path, operation };
      }),
    )
    .sort((first, second) => getRank(first) - getRank(second));
}
