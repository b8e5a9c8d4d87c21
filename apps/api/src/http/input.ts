import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';
import { RequestError } from '../foundation/request-error';

declare module 'fastify' {
  interface FastifyContextConfig {
    takesFile?: boolean;
    sendsDeltas?: boolean;
  }
}

const MAX_DEPTH = 16;
const MAX_VALUES = 20_000;
const MAX_FIELDS_REPORTED = 20;
const MAX_NAME_REPORTED = 80;

function unreadable(message: string): RequestError {
  return new RequestError('invalid_request', { message, fields: { body: message } });
}

/** A schema checks every item of a list before its length, so the size is bounded before that. */
function excessIn(body: unknown): string | null {
  let level = [body];
  let values = 0;
  for (let depth = 0; level.length > 0; depth++) {
    if (depth > MAX_DEPTH) return `The body is nested more than ${MAX_DEPTH} levels deep`;
    const next: unknown[] = [];
    for (const value of level) {
      if (typeof value !== 'object' || value === null) continue;
      const inner: unknown[] = Array.isArray(value) ? value : Object.values(value);
      values += inner.length;
      if (values > MAX_VALUES) return `The body holds more than ${MAX_VALUES} values`;
      next.push(...inner);
    }
    level = next;
  }
  return null;
}

function errorForIssues(issues: z.core.$ZodIssue[]): RequestError {
  const fields = new Map<string, string>();
  for (const issue of issues.slice(0, MAX_FIELDS_REPORTED)) {
    if (issue.code === 'unrecognized_keys') {
      for (const key of issue.keys.slice(0, MAX_FIELDS_REPORTED))
        fields.set(key.slice(0, MAX_NAME_REPORTED), 'There is no such field');
      continue;
    }
    if (issue.path.length === 0)
      return unreadable(issue.code === 'custom' ? issue.message : 'Send a JSON object');
    const name = String(issue.path[0]);
    if (!fields.has(name)) fields.set(name, issue.message);
  }
  return new RequestError('invalid_request', { fields: Object.fromEntries(fields) });
}

/** Reads JSON bodies and files, and checks bodies and queries against their routes' zod schemas. */
export function acceptInput(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // HTTP clients label an empty POST in all sorts of ways, so an empty body is never an error.
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') return done(null);
      void parseJson(request, text, (error, body) => {
        const problem = error ? 'The body is not valid JSON' : excessIn(body);
        done(problem ? unreadable(problem) : null, body);
      });
    },
  );
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (request.routeOptions.config.takesFile) return done(null, bytes);
    done(bytes.length === 0 ? null : unreadable('Send the body as application/json'));
  });

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input ?? {});
    return result.success ? { value: result.data } : { error: errorForIssues(result.error.issues) };
  });
}
