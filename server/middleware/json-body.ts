import { limits } from '@roundbrush/core/limits';
import express, { type RequestHandler } from 'express';
import { Problem } from '../problem';

// Far above any real request. Checking a body past them would take seconds.
const MAX_DEPTH = 16;
const MAX_ITEMS = 2000;
const MAX_VALUES = 100_000;

function checkShape(body: unknown) {
  let values = 0;
  function visit(value: unknown, depth: number) {
    if (typeof value !== 'object' || value === null) return;
    if (depth > MAX_DEPTH) {
      throw new Problem('invalid', 'This request is nested too deeply.');
    }
    const items = Object.values(value);
    values += items.length;
    if (items.length > MAX_ITEMS || values > MAX_VALUES) {
      throw new Problem('too_large', 'This request holds too many values.');
    }
    for (const item of items) visit(item, depth + 1);
  }
  visit(body, 1);
}

export const jsonBody: RequestHandler[] = [
  express.json({ limit: limits.requestBytes }),
  (request, _response, next) => {
    if (request.is('json') === false && request.get('Content-Length') !== '0') {
      throw new Problem('invalid', 'Send the body as application/json.');
    }
    request.body ??= {};
    checkShape(request.body);
    next();
  },
];
