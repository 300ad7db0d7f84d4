import { usePendingPayloadStore } from '../../src/cabinets/useCabinetCommand';
import { createCabinet } from './factories';
import { advanceTime, getRequestBodies, mockApi, pressButton, renderApp } from './renderApp';

export const CABINET_URL = '/cabinets/cabinet-1';
const COMMANDS_URL = `${CABINET_URL}/commands`;

/** The server's record, and the long polls that await a command's result. */
let cabinet;
let openPolls;

beforeEach(() => {
  usePendingPayloadStore.setState({}, true);
  openPolls = [];
  mockApi.onPost(COMMANDS_URL).reply(({ data }) => [201, { ...JSON.parse(data), status: 'sent' }]);
  mockApi.onGet(/^\/commands\//).reply(() => new Promise((resolve) => openPolls.push(resolve)));
  mockApi.onPatch(CABINET_URL).reply(({ data }) => [200, updateCabinet(JSON.parse(data))]);
});

export function updateCabinet(changes) {
  cabinet = { ...cabinet, ...changes };
  return cabinet;
}

export function listSentCommands() {
  return getRequestBodies('post', COMMANDS_URL).map(({ type, payload }) => ({ type, payload }));
}

/** Ends the last command with `status`. An acknowledged command changes the cabinet. */
export async function finishCommand(status, changes = {}) {
  updateCabinet({ ...(status === 'acked' && listSentCommands().at(-1).payload), ...changes });
  openPolls.shift()([200, { status, cabinet }]);
  await advanceTime(10);
}

export async function openCabinetDetail(overrides = {}, gateways = {}) {
  cabinet = createCabinet(overrides);
  mockApi.onGet('/cabinets').reply(() => [200, [cabinet]]);
  await renderApp(gateways);
  await pressButton(/Study humidor/);
}

export async function openCabinetSettings(overrides = {}, gateways = {}) {
  await openCabinetDetail(overrides, gateways);
  await pressButton('Cabinet settings');
}
