import { describe, expect, it } from 'vitest';
import { driverOf } from '@/lib/drivers/registry';
import type { RobotFamily } from '@/lib/robot/model';
import { HOME_WIFI } from '@/lib/stand-in/access';
import { MINUTE_MS } from '@/lib/util/clock';
import { TestHome } from '@/testing/test-home';
import { Wiretap } from '@/testing/wiretap';
import { PairingFlow } from './pairing-flow';

const WIFI_FORM = { reference: 'PUT /api/v1/wifi', valetudo: 'PUT /api/v2/robot/capabilities/WifiConf' };

async function unboxed(family: RobotFamily = 'reference') {
  const home = new TestHome();
  const { clock } = home;
  const device = home.addRobot(family);
  // Out of its box, a real robot is not on the home network.
  device.robot.state.wifi.state = 'network_not_found';
  const phone = await home.addPhone();
  const flow = new PairingFlow(phone.household);
  const { getState: state } = flow.store;
  const join = (wifi = HOME_WIFI) => {
    const { step } = state();
    if (step.name !== 'wifi' && step.name !== 'join') throw new Error(`Cannot join from ${step.name}`);
    return flow.join(step.robot, step.networks, wifi);
  };
  const saved = () =>
    [...phone.disk.secrets.keys(), ...phone.disk.items.keys()].filter((key) => key !== 'format');
  const find = () => clock.until(flow.findNewRobot());
  return { home, clock, device, phone, flow, state, find, join, saved, wire: new Wiretap(home, phone) };
}

const NAMING = { step: { name: 'name', robotId: 'SIM-1' }, working: false, problem: null };

describe.each(['reference', 'valetudo'] as const)('a new %s robot', (family) => {
  it('goes through the five steps, and is saved before it is named', async () => {
    const { clock, device, phone, flow, state, find, join } = await unboxed(family);
    const steps = new Set([state().step.name]);
    flow.store.subscribe(({ step }) => steps.add(step.name));
    await find();
    expect(state().step).toMatchObject({ networks: [{ ssid: HOME_WIFI.ssid }, {}, {}] });
    await clock.until(join());
    expect([...steps]).toEqual(['prepare', 'find', 'wifi', 'join', 'name']);

    await phone.launch();
    expect(phone.robot(device)).toMatchObject({
      link: { state: 'connected' },
      profile: { name: 'My robot', address: device.address, family },
    });
    expect(JSON.stringify([...phone.disk.items, ...phone.disk.secrets])).not.toContain(HOME_WIFI.password);
  });

  it('is "not found" while silent, and found on Retry', async () => {
    const { device, state, find, saved } = await unboxed(family);
    device.silent = true;
    await find();
    expect([state().problem, saved()]).toEqual([{ kind: 'not_found' }, []]);
    device.silent = false;
    await find();
    expect(state()).toMatchObject({ step: { name: 'wifi' }, problem: null });
  });

  it('is found although the first requests fail, as under the permission prompt', async () => {
    const { device, state, find } = await unboxed(family);
    device.plan({ kind: 'reset', times: 3 });
    await find();
    expect(state().step.name).toBe('wifi');
  });

  it('saves nothing on a wrong password, which is not trimmed, and joins on Retry', async () => {
    const { clock, state, find, join, saved } = await unboxed(family);
    await find();
    await clock.until(join({ ...HOME_WIFI, password: `${HOME_WIFI.password} ` }));
    const kind = family === 'reference' ? 'wrong_password' : 'timeout';
    expect([state().problem, saved()]).toEqual([{ kind }, []]);
    await clock.until(join());
    expect(state()).toEqual(NAMING);
  });

  it.each(['timeout', 'drop_answer', 'reset'] as const)(
    'joins although the Wi-Fi form meets %s',
    async (kind) => {
      const { clock, device, state, find, join } = await unboxed(family);
      await find();
      device.plan({ kind, on: { containing: WIFI_FORM[family] } });
      await clock.until(join());
      expect(state()).toEqual(NAMING);
    },
  );

  it('is found by asking the subnet where its own network vanished and mDNS is blocked', async () => {
    const { home, clock, device, state, find, join } = await unboxed(family);
    home.hasMdns = false;
    await find();
    device.plan({
      kind: 'timeout',
      on: { containing: WIFI_FORM[family].replace('PUT', 'GET') },
      times: Infinity,
    });
    await clock.until(join());
    expect(state()).toEqual(NAMING);
  });

  it('times out after 90 s in the foreground, asks nothing in the background, and pairs on Retry', async () => {
    const { clock, device, phone, state, find, join, saved, wire } = await unboxed(family);
    await find();
    void join();
    await clock.advance(0);
    device.silent = true;
    await clock.advance(30_000);
    phone.household.setForeground(false);
    await clock.advance(20_000);
    wire.requests.length = 0;
    await clock.advance(10 * MINUTE_MS);
    expect(wire.requests).toEqual([]);
    phone.household.setForeground(true);
    await clock.advance(59_500);
    expect(state().working).toBe(true);
    await clock.advance(1000);
    expect([state().problem, saved()]).toEqual([{ kind: 'timeout' }, []]);

    device.silent = false;
    await clock.until(join());
    expect(state()).toEqual(NAMING);
  });

  it('is found at home although another device has the setup address there, which gets no password', async () => {
    const { home, clock, device, phone, state, find, join, wire } = await unboxed(family);
    const [setupAddress] = driverOf(family).wifiSetup!.addresses;
    home.hasMdns = false;
    await find();
    device.plan({ kind: 'drop_answer', on: { containing: WIFI_FORM[family] } });
    const joining = join();
    await clock.advance(1900);
    wire.requests.length = 0;
    const router = home.addRobot('robart');
    home.devices.reverse();
    router.address = setupAddress;
    device.address = setupAddress.replace('.1:', '.40:');
    phone.wifi = { address: setupAddress.replace('.1:80', '.2'), name: 'Robot setup' };
    await clock.advance(5000);
    phone.wifi.name = HOME_WIFI.ssid;
    await clock.until(joining);
    expect(state()).toEqual(NAMING);
    expect(wire.requests.filter(({ body }) => body?.includes(HOME_WIFI.password))).toEqual([]);
  });
});

it('says that a network was not found', async () => {
  const { clock, state, find, join } = await unboxed();
  await find();
  await clock.until(join({ ssid: 'Hom Wi-Fi', password: HOME_WIFI.password }));
  expect(state().problem).toEqual({ kind: 'network_not_found' });
});

it("does not take the last try's outcome for this one's", async () => {
  const { clock, device, state, find, join } = await unboxed();
  await find();
  await clock.until(join({ ...HOME_WIFI, password: 'wrong' }));
  device.plan({ kind: 'timeout', on: { containing: WIFI_FORM.reference } });
  await clock.until(join());
  expect(state()).toEqual(NAMING);
});

it('says that a robot is not in pairing mode, and goes on once it is', async () => {
  const { device, state, find } = await unboxed();
  device.robot.state.pairingModeUntil = 0;
  await find();
  expect(state().problem).toEqual({ kind: 'not_pairing' });
  device.robot.access.pressPairingButton();
  await find();
  expect(state().step.name).toBe('wifi');
});

it('lets a network be typed where the list is lost', async () => {
  const { device, state, find } = await unboxed();
  device.plan({ kind: 'timeout', on: { containing: '/networks' } });
  await find();
  expect(state()).toMatchObject({ step: { name: 'wifi', networks: [] }, problem: null });
});

it('gets the same token on Retry where its answer was lost', async () => {
  const { clock, device, flow, state, find, join, saved } = await unboxed();
  await find();
  device.plan({ kind: 'drop_answer', on: { containing: '/pairings' } });
  await clock.until(join());
  const { step, problem } = state();
  expect([problem, saved()]).toEqual([{ kind: 'not_found' }, []]);
  if (step.name === 'prove') await clock.until(flow.prove(step.robot));
  expect([state(), device.robot.state.pairings.length]).toEqual([NAMING, 1]);
});

it('stops asking, and saves nothing, once the user has left', async () => {
  const { clock, flow, find, join, saved, wire } = await unboxed();
  await find();
  void join();
  await clock.advance(600);
  flow.cancel();
  wire.requests.length = 0;
  await clock.advance(2 * MINUTE_MS);
  expect([wire.requests, saved()]).toEqual([[], []]);
});
