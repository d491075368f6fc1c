import {once} from 'node:events';
import {createServer, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text as readText} from 'node:stream/consumers';
import {inspect} from 'node:util';
import {AiError} from './aiError';
import {createGeminiClient} from './geminiClient';

type Responder = (response: ServerResponse) => void;

const API_KEY = 'AQ.test-key_123';
const GEMINI_ORIGIN = 'https://generativelanguage.googleapis.com';
const nodeFetch = globalThis.fetch;

let responders: Responder[];
let requests: {url?: string; method?: string; headers: object; body: unknown}[];

const server = createServer(async (request, response) => {
  const {url, method, headers} = request;
  const body = JSON.parse(await readText(request));
  requests.push({url, method, headers, body});
  response.setHeader('Connection', 'close');
  responders.shift()?.(response);
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

beforeEach(() => {
  responders = [];
  requests = [];
  const {port} = server.address() as AddressInfo;
  jest.spyOn(globalThis, 'fetch').mockImplementation((url, request) => {
    const {pathname, search} = new URL(String(url));
    return nodeFetch(`http://127.0.0.1:${port}${pathname}${search}`, request);
  });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  server.closeAllConnections();
});

function respondWithJson(status: number, body: unknown): Responder {
  return response => response.writeHead(status).end(JSON.stringify(body));
}

function respondWithParts(parts: object[], finishReason = 'STOP') {
  return respondWithJson(200, {
    candidates: [{content: {role: 'model', parts}, finishReason}],
  });
}

function respondWithError(code: number, status: string, reason?: string) {
  const details = reason && [
    {'@type': 'type.googleapis.com/google.rpc.Help', links: []},
    {'@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason},
  ];
  const message = `Request with api_key:${API_KEY} failed.`;
  return respondWithJson(code, {error: {code, message, status, details}});
}

function generateText(abortSignal?: AbortSignal) {
  return createGeminiClient(API_KEY).generate('안녕', abortSignal);
}

function enableFakeTimeouts() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

describe('request', () => {
  test('posts only the prompt, with the key in a header', async () => {
    responders = [respondWithParts([{text: 'Hi'}])];

    await generateText();

    expect(requests).toEqual([
      {
        method: 'POST',
        url: '/v1beta/models/gemini-3.5-flash-lite:generateContent',
        headers: expect.objectContaining({
          'content-type': 'application/json',
          'x-goog-api-key': API_KEY,
        }),
        body: {contents: [{role: 'user', parts: [{text: '안녕'}]}]},
      },
    ]);
  });

  test('addresses the Gemini origin', async () => {
    responders = [respondWithParts([{text: 'Hi'}])];

    await generateText();

    const [url] = jest.mocked(fetch).mock.calls[0];
    expect(new URL(String(url)).origin).toBe(GEMINI_ORIGIN);
  });

  test('trims whitespace around the key', async () => {
    responders = [respondWithParts([{text: 'Hi'}])];

    await createGeminiClient(` ${API_KEY}\n`).generate('안녕');

    expect(requests[0].headers).toMatchObject({'x-goog-api-key': API_KEY});
  });

  test.each(['', 'AQ.키', 'AQ.a\nb', 'AQ.a b', 'AQ.a\u200Bb'])(
    'rejects the malformed key %j without a request',
    async apiKey => {
      const result = createGeminiClient(apiKey).generate('안녕');

      await expect(result).rejects.toMatchObject({kind: 'keyRejected'});
      expect(fetch).not.toHaveBeenCalled();
    },
  );
});

describe('answer', () => {
  test('joins the parts that are not thoughts', async () => {
    responders = [
      respondWithParts([
        {text: 'Planning', thought: true},
        {text: '봄 ', thoughtSignature: 'c2ln'},
        {thoughtSignature: 'c2ln'},
        {text: '할인'},
      ]),
    ];

    await expect(generateText()).resolves.toBe('봄 할인');
  });

  test.each(['MAX_TOKENS', 'CONTINUATION', 'OTHER'])(
    'keeps the text of an answer that finished with %s',
    async finishReason => {
      responders = [respondWithParts([{text: '[BLOG]\n봄'}], finishReason)];

      await expect(generateText()).resolves.toBe('[BLOG]\n봄');
    },
  );
});

describe('failures', () => {
  test.each([
    [400, 'INVALID_ARGUMENT', 'API_KEY_INVALID', 'keyRejected'],
    [401, 'UNAUTHENTICATED', 'ACCESS_TOKEN_TYPE_UNSUPPORTED', 'keyRejected'],
    [403, 'PERMISSION_DENIED', undefined, 'keyRejected'],
    [403, 'PERMISSION_DENIED', 'CONSUMER_SUSPENDED', 'keyRejected'],
    [402, 'RESOURCE_EXHAUSTED', undefined, 'quotaReached'],
    [429, 'RESOURCE_EXHAUSTED', undefined, 'quotaReached'],
    [400, 'FAILED_PRECONDITION', undefined, 'regionUnsupported'],
    [400, 'INVALID_ARGUMENT', undefined, 'serviceUnavailable'],
    [500, 'INTERNAL', undefined, 'serviceUnavailable'],
    [503, 'UNAVAILABLE', undefined, 'serviceUnavailable'],
    [504, 'DEADLINE_EXCEEDED', undefined, 'serviceUnavailable'],
  ])(
    'reports %i %s with reason %s as %s, without a retry',
    async (code, status, reason, kind) => {
      responders = [respondWithError(code, status, reason)];

      await expect(generateText()).rejects.toMatchObject({kind});
      expect(requests).toHaveLength(1);
    },
  );

  test.each([
    [200, 'serviceUnavailable'],
    [400, 'serviceUnavailable'],
    [403, 'keyRejected'],
  ])('reports an HTML body with status %i as %s', async (status, kind) => {
    responders = [response => response.writeHead(status).end('<html>')];

    await expect(generateText()).rejects.toMatchObject({kind});
  });

  test.each([
    {promptFeedback: {blockReason: 'PROHIBITED_CONTENT'}},
    {candidates: [{finishReason: 'SAFETY'}]},
    {candidates: [{content: {parts: [{text: 'A'}]}, finishReason: 'SPII'}]},
  ])('reports %j as contentFiltered', async body => {
    responders = [respondWithJson(200, body)];

    await expect(generateText()).rejects.toMatchObject({
      kind: 'contentFiltered',
    });
  });

  test.each([
    null,
    {},
    {candidates: 'none'},
    {candidates: [{content: {}, finishReason: 'MAX_TOKENS'}]},
    {candidates: [{content: {parts: [{text: ' \n'}]}}]},
    {candidates: [{content: {parts: [{text: 'Planning', thought: true}]}}]},
  ])('reports %j as serviceUnavailable', async body => {
    responders = [respondWithJson(200, body)];

    await expect(generateText()).rejects.toMatchObject({
      kind: 'serviceUnavailable',
    });
  });

  test('reports a dropped connection as noConnection', async () => {
    responders = [response => response.destroy()];

    await expect(generateText()).rejects.toMatchObject({kind: 'noConnection'});
  });

  test('reports a body that breaks off as noConnection', async () => {
    responders = [
      response => {
        response.setHeader('Content-Length', 100);
        response.write('{', () => response.destroy());
      },
    ];

    await expect(generateText()).rejects.toMatchObject({kind: 'noConnection'});
  });

  test('leaves the key out of the error', async () => {
    responders = [respondWithError(403, 'PERMISSION_DENIED')];

    const error = await generateText().catch(reason => reason);

    expect(error).toBeInstanceOf(AiError);
    expect(inspect(error, {showHidden: true})).not.toContain(API_KEY);
  });
});

describe('model fallback', () => {
  test('uses the alias when the default model is not found', async () => {
    responders = [
      respondWithError(404, 'NOT_FOUND'),
      respondWithParts([{text: 'Hi'}]),
    ];

    await expect(generateText()).resolves.toBe('Hi');
    expect(requests[1].url).toBe(
      '/v1beta/models/gemini-flash-lite-latest:generateContent',
    );
  });

  test('stops when the alias is not found either', async () => {
    responders = [
      respondWithError(404, 'NOT_FOUND'),
      respondWithError(404, 'NOT_FOUND'),
    ];

    await expect(generateText()).rejects.toMatchObject({
      kind: 'serviceUnavailable',
    });
    expect(requests).toHaveLength(2);
  });
});

describe('timeout', () => {
  beforeEach(enableFakeTimeouts);

  test('reports noConnection after 60 seconds', async () => {
    responders = [() => jest.advanceTimersByTime(60_000)];

    await expect(generateText()).rejects.toMatchObject({kind: 'noConnection'});
  });

  test('accepts an answer just before 60 seconds', async () => {
    responders = [
      response => {
        jest.advanceTimersByTime(59_999);
        respondWithParts([{text: 'Hi'}])(response);
      },
    ];

    await expect(generateText()).resolves.toBe('Hi');
  });

  test('counts the fallback request toward the same 60 seconds', async () => {
    responders = [
      response => {
        jest.advanceTimersByTime(30_000);
        respondWithError(404, 'NOT_FOUND')(response);
      },
      () => jest.advanceTimersByTime(30_000),
    ];

    await expect(generateText()).rejects.toMatchObject({kind: 'noConnection'});
  });
});

describe('cancellation', () => {
  test('rejects with an AbortError during the request', async () => {
    const controller = new AbortController();
    responders = [() => controller.abort()];

    await expect(generateText(controller.signal)).rejects.toMatchObject({
      name: 'AbortError',
    });
  });

  test('sends nothing when already cancelled', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(generateText(controller.signal)).rejects.toMatchObject({
      name: 'AbortError',
    });
    expect(fetch).not.toHaveBeenCalled();
  });
});
