import { randomUUID } from 'node:crypto';
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import type { Phone } from '../phone/phone';

type Sabotage = (phone: Phone) => void;

const onTheWire =
  (
    wrap: (config: InternalAxiosRequestConfig, send: AxiosAdapter) => Promise<AxiosResponse>,
  ): Sabotage =>
  ({ network }) => {
    const { adapter } = network;
    network.adapter = (config) => wrap(config, adapter);
  };

const inRequests = (path: RegExp, change: () => object) =>
  onTheWire((config, send) => {
    if (!path.test(config.url!)) return send(config);
    return send({ ...config, data: JSON.stringify({ ...JSON.parse(config.data), ...change() }) });
  });

const inReplies = (path: RegExp, change: (reply: object, request: { id?: string }) => object) =>
  onTheWire(async (config, send) => {
    const response = await send(config);
    if (!path.test(config.url!) || !String(response.data).startsWith('{')) return response;
    const reply = JSON.parse(response.data);
    return {
      ...response,
      data: JSON.stringify({ ...reply, ...change(reply, JSON.parse(config.data)) }),
    };
  });

/** As if the outbox were one line: once a note is blocked, no other goes until that one has. */
const oneLine: Sabotage = (phone) => {
  let blockedId: string | undefined;
  onTheWire(async (config, send) => {
    const id = config.url!.endsWith('/notes') ? JSON.parse(config.data).id : undefined;
    if (id && blockedId && id !== blockedId) throw new Error('Network Error');
    const response = await send(config);
    if (id) blockedId = response.status === 403 ? id : undefined;
    return response;
  })(phone);
};

const refreshesCannotBeCancelled: Sabotage = (phone) => {
  const start = phone.start.bind(phone);
  phone.start = async () => {
    await start();
    phone.app.work.senderState.subscribe((state) => {
      if (state.phase === 'sending' && state.kind === 'refresh') state.cancel = () => undefined;
    });
  };
};

const goesOnUnasked: Sabotage = (phone) => {
  const start = phone.start.bind(phone);
  phone.start = async () => {
    await start();
    const { tracker } = phone.app;
    tracker.store.subscribe(
      ({ needsTap }) => needsTap && tracker.takeOver().catch(() => undefined),
    );
  };
};

const STEPS = /(transition|notes)$/;

/** Each disables one mechanism, and names the check that must then fail. */
export const PLANTED_FAULTS: [fault: string, check: string, sabotage: Sabotage][] = [
  ['a new id for each attempt', 'once', inRequests(/notes$/, () => ({ id: randomUUID() }))],
  ['steps timed on arrival', 'time', inRequests(/transition$/, () => ({ at: null }))],
  ['pings left out of their batch', 'ping', inRequests(/pings$/, () => ({ pings: [] }))],
  [
    'steps that name no assignment or version',
    'unseen',
    inRequests(/transition$/, () => ({ version: null, assignmentId: null })),
  ],
  [
    'steps that name only a version, which a restore reuses',
    'false conflict',
    inRequests(/transition$/, () => ({ assignmentId: null })),
  ],
  [
    'restores that go unnoticed',
    'once',
    inRequests(/(transition|notes|work)$/, () => ({ knownMark: null })),
  ],
  [
    'lost tasks that are not handed in',
    'once',
    inRequests(/lost-tasks$/, () => ({ id: randomUUID() })),
  ],
  [
    "a gateway's error taken for a verdict",
    'drain',
    inReplies(STEPS, (_, { id }) => ({ stepId: id })),
  ],
  ['a blocked note that holds up all others', 'blocked', oneLine],
  [
    "a person's own repeat taken for a conflict",
    'false conflict',
    inRequests(/transition$/, () => ({ fromStatus: null })),
  ],
  [
    'a finished visit sent step by step',
    'false conflict',
    inRequests(/transition$/, () => ({ restOfVisit: null })),
  ],
  ['a visit that comes back and is tracked with no tap', 'unasked', goesOnUnasked],
  ['changes that never remove a task', 'agreement', inReplies(/work$/, () => ({ staleTags: [] }))],
  [
    'a timeout that ignores arriving bytes',
    'slow',
    onTheWire((config, send) => send({ ...config, onDownloadProgress: undefined })),
  ],
  ['a tap that waits behind a refresh', 'slow', refreshesCannotBeCancelled],
];
