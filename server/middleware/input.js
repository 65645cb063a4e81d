import { promisify } from 'node:util';
import express from 'express';
import * as field from '../../validation/fields.js';
import { found, Refusal } from '../errors.js';

const MAX_FIELDS_NAMED = 40;
const recordId = field.id();

function parsed(text, parse) {
  try {
    return parse(text || '{}');
  } catch {
    throw new Refusal(400, 'invalid', 'The body must be a valid JSON object');
  }
}

function checked(schema, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  if (!isObject) throw new Refusal(400, 'invalid', 'The body must be a JSON object');
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const fields = {};
  for (const { path, message } of error.issues.slice(0, MAX_FIELDS_NAMED)) fields[path.join('.')] ??= message;
  throw new Refusal(400, 'invalid', error.issues[0].message, fields);
}

/** Gives the function that reads and checks a route's query string or JSON body. */
export function inputReader({ method, input: schema, bodyLimit = '100kb', parse = JSON.parse }) {
  if (!schema) return () => undefined;
  if (method === 'GET') return (request) => checked(schema, request.query);
  const readBody = promisify(express.text({ limit: bodyLimit, type: () => true }));
  return async (request, response) => {
    await readBody(request, response);
    return checked(schema, parsed(request.body, parse));
  };
}

/** The `:id` in the path, if the route has one. What is no id names no record. */
export const idIn = ({ params }) => params.id && found(recordId.safeParse(params.id).data, 'record');
