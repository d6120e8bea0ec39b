import { PRODUCT_NAME } from "#rules";

const jsonSchemaOf = (schema) => schema["~standard"].jsonSchema.input();
const asJson = (schema) => ({ "application/json": { schema } });

const contentOf = (reply) =>
  reply.includes("/")
    ? { [reply]: {} }
    : asJson({ $ref: `#/components/schemas/${reply}` });

/** The calls that some route lines answer: `{method, path, needsToken, schemas}`. */
export const endpointsOf = (routes, guards) =>
  routes
    .filter(([method]) => method !== "use")
    .map(([method, path, ...rest]) => {
      const handlers = rest.flat();
      return {
        method: method.toUpperCase(),
        path: path.replace(/:(\w+)/g, "{$1}"),
        needsToken: handlers.includes(guards.signedIn),
        schemas: handlers.find((handler) => handler.schemas)?.schemas ?? {},
      };
    });

function parametersOf({ path, schemas }) {
  const inPath = [...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => ({
    name,
    in: "path",
    required: true,
    schema: { type: "string" },
  }));
  const query = schemas.query
    ? jsonSchemaOf(schemas.query)
    : { properties: {} };
  const inQuery = Object.entries(query.properties).map(([name, schema]) => ({
    name,
    in: "query",
    required: query.required?.includes(name) ?? false,
    schema,
  }));
  return [...inPath, ...inQuery];
}

function operationOf(endpoint, [summary, reply, { status = 200, takes } = {}]) {
  const { path, needsToken, schemas } = endpoint;
  const content = takes
    ? { [takes]: { schema: { type: "string", format: "binary" } } }
    : schemas.body && asJson(jsonSchemaOf(schemas.body));
  return {
    summary,
    tags: [path.split("/")[1].replace(/^[rp]$/, "public")],
    security: needsToken ? [{ session: [] }] : [],
    parameters: parametersOf(endpoint),
    requestBody: content && { content },
    responses: {
      [status]: { description: "Success", content: contentOf(reply) },
      default: { description: "Failure", content: contentOf("Failure") },
    },
  };
}

/** The OpenAPI document. Routes that only feed the map and the page are left out. */
export function describeApi(endpoints, { OPERATIONS, REPLIES }) {
  const paths = {};
  for (const endpoint of endpoints) {
    const { method, path } = endpoint;
    const about = OPERATIONS[`${method} ${path}`];
    if (!about) continue;
    paths[path] ??= {};
    paths[path][method.toLowerCase()] = operationOf(endpoint, about);
  }
  const schemas = Object.entries(REPLIES).map(([name, schema]) => [
    name,
    jsonSchemaOf(schema),
  ]);
  return {
    openapi: "3.1.0",
    info: { title: `${PRODUCT_NAME} API`, version: "1" },
    paths,
    components: {
      securitySchemes: { session: { type: "http", scheme: "bearer" } },
      schemas: Object.fromEntries(schemas),
    },
  };
}
