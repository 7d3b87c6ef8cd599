import { afterAll, beforeEach, expect } from 'vitest';
import { createStubReader } from './stubReader';
import { startTestServer } from './testServer';

/** One server for a test file, with the stubbed reader. Each test makes a business of its own. */
export async function serverForFile(parts = {}) {
  const reader = createStubReader();
  const server = await startTestServer({ reader, ...parts });
  beforeEach(() => reader.reads());
  afterAll(server.stop);
  return { ...server, reader };
}

/** The error in an answer that must have this status. */
export async function refusal(status: number, answer) {
  const response = await answer;
  expect(response.statusCode, response.body).toBe(status);
  return response.json().error;
}
