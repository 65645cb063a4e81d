export const CREATED = { status: 201 };

/** One endpoint, such as `GET /sites`: who may call it, what answers it, and the schema of what it takes. */
export function route(endpoint, caller, controller, input, options) {
  const [method, path] = endpoint.split(' ');
  return { method, path, caller, controller, input, ...options };
}
