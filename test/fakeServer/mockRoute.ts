import type {FakeResponse, FakeServer, RouteHandler} from './FakeServer';

/** Answers `route` with `response`. Returns a mock that is called with each request's body. */
export function mockRoute(
  server: FakeServer,
  route: string,
  response: FakeResponse,
) {
  const handleBody = jest.fn<ReturnType<RouteHandler>, [unknown]>(
    () => response,
  );
  server.routes[route] = ({body}) => handleBody(body);
  return handleBody;
}
