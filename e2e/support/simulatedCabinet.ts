import { randomBytes } from 'node:crypto';

import { expect } from '@playwright/test';

import type {
  Cabinet,
  DeviceCommand,
  DeviceState,
  NewCabinetPairing,
  Pairing,
  PairingResult,
} from '../../src/api/schema';
import type { Account } from './account';
import type { Backend } from './backend';
import { JsonClient } from './jsonClient';

export interface CabinetFaults {
  rejectPassword: boolean;
  networkMissing: boolean;
  cloudUnreachable: boolean;
  ignoreCommands: boolean;
  failCommands: boolean;
  holdAcks: boolean;
  offline: boolean;
  runHumid: boolean;
}

export type CabinetState = Omit<DeviceState, 'version'>;
export type PairingOptions = Partial<NewCabinetPairing>;

/** Controls one cabinet in the simulator. */
export class SimulatedCabinet {
  /** The code as printed on the label. Hexadecimal digits are valid Crockford base32. */
  readonly setupCode = randomBytes(8)
    .toString('hex')
    .toUpperCase()
    .replace(/.{4}\B/g, '$&-');
  protected readonly simulator: JsonClient;

  constructor(protected readonly backend: Backend) {
    const code = this.setupCode.replaceAll('-', '');
    this.simulator = new JsonClient(`${backend.simulatorUrl}/cabinets/${code}`);
  }

  /** Returns the state on the device, which the server may not have received yet. */
  async getState(): Promise<CabinetState> {
    return (await this.simulator.get<{ state: CabinetState }>('')).state;
  }

  /** Returns the commands that the device has received, oldest first. */
  async listCommands(): Promise<DeviceCommand[]> {
    return (await this.simulator.get<{ commands: DeviceCommand[] }>('')).commands;
  }

  /** Returns the Wi-Fi details of the last setup request. */
  async getNetwork(): Promise<{ ssid: string; password: string }> {
    const { ssid, password } = await this.simulator.get<{ ssid: string; password: string }>('');
    return { ssid, password };
  }

  async setFaults(faults: Partial<CabinetFaults>): Promise<void> {
    await this.simulator.patch('', faults);
  }

  /** Changes the state at the cabinet's own panel. */
  async changeAtPanel(changes: Partial<CabinetState>): Promise<void> {
    await this.simulator.post('/panel', changes);
  }

  async sendReading(reading: { tempC: number; humidity: number }): Promise<void> {
    await this.simulator.post('/readings', reading);
  }
}

/** A simulated cabinet with its record on the server. */
export class PairedCabinet extends SimulatedCabinet {
  id = '';

  constructor(
    backend: Backend,
    private readonly account: Account,
  ) {
    super(backend);
  }

  /** Pairs the cabinet as the app would, and waits for its first reading. */
  async pair({ name = 'Study humidor', category = 'cigar' }: PairingOptions): Promise<void> {
    const { api } = this.account;
    const pairing = await api.post<Pairing>('/pairing', {
      name,
      category,
    });
    await this.simulator.post('/setup', {
      ssid: 'Home network',
      password: 'correct-password',
      serverUrl: this.backend.apiUrl,
      pairingToken: pairing.pairingToken,
    });
    await expect(async () => {
      const { cabinetId } = await api.post<PairingResult>(`/pairing/${pairing.id}/status`);
      this.id = cabinetId ?? '';
      expect((await this.getRecord())?.lastTempC).toEqual(expect.any(Number));
    }).toPass({ intervals: [100], timeout: 15_000 });
  }

  /** Returns the server's record, or undefined after the cabinet is removed. */
  async getRecord(): Promise<Cabinet | undefined> {
    const cabinets = await this.account.api.get<Cabinet[]>('/cabinets');
    return cabinets.find((cabinet) => cabinet.id === this.id);
  }

  /** Stores generated readings for the last `days` days. */
  async addHistory(days: number): Promise<void> {
    await this.account.api.post(`/dev/cabinets/${this.id}/history`, { days });
  }
}
