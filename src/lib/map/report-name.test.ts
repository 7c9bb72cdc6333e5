import { expect, it } from 'vitest';
import { reportName } from './report-name';

const TOKEN = '3f9c1b7e-52aa-4c0d-9e11-8d2b6f70a4c5';
const printed = (name: string): string =>
  reportName({ name, id: 'RV-20417', address: '192.168.1.20:80' }, TOKEN);

it.each(['Kitchen bot', 'R2-D2', 'Bot 2.0', 'Runs at 09:30', '로봇 청소기 🤖', 'Local hero'])(
  'keeps the name %s',
  (name) => {
    expect(printed(name)).toBe(name);
  },
);

it.each([
  ['Kitchen 192.168.1.20', 'Kitchen'],
  ['Kitchen (10.0.0.7:8080)', 'Kitchen'],
  ['Kitchen １９２．１６８．１．２０', 'Kitchen'],
  ['Kitchen 192-168-1-20', 'Kitchen'],
  ['Kitchen fe80::1', 'Kitchen'],
  ['Hall vacuum.local', 'Hall'],
  ['rv-20417 upstairs', 'upstairs'],
  ['Bot rv2\u200b0417', 'Bot'],
  [`Bot ${TOKEN.slice(4, 30)}`, 'Bot'],
  ['RV 20417', 'My robot'],
  ['192.168.1.20', 'My robot'],
])('prints %s as %s', (name, expected) => {
  expect(printed(name)).toBe(expected);
});
